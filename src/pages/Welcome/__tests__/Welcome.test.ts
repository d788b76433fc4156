import { screen } from '@testing-library/react-native';

import {
  getServerData,
  goOffline,
  launchAccountStore,
  reinstallApp,
  setDeviceRegion,
} from '@/testing';
import {
  enterText,
  getButton,
  getFilmTitles,
  getHeading,
  pressButton,
  pressControl,
  renderApp,
  submitSignInForms,
} from '@/testing/screens';

it("defaults the country to the device's region", async () => {
  setDeviceRegion('DE');

  await renderApp();

  expect(getButton('Country, Germany')).toBeOnTheScreen();
});

it("takes a guest to tonight's four", async () => {
  await renderApp();

  await pressButton('Continue as guest');

  expect(getFilmTitles()).toHaveLength(4);
});

it('lets a guest continue offline', async () => {
  await goOffline();
  await renderApp();

  await pressButton('Continue as guest');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

it('leads to Tonight after a sign-in', async () => {
  await renderApp();

  await pressButton('Sign in');
  await submitSignInForms();

  expect(getButton('Start')).toBeOnTheScreen();
});

it('shows Welcome when a token exists but storage is empty', async () => {
  await launchAccountStore();
  await reinstallApp();

  await renderApp();

  expect(getButton('Continue as guest')).toBeOnTheScreen();
});

it.each(['419', null])('asks for the country when regionCode is %s', async regionCode => {
  setDeviceRegion(regionCode);
  await renderApp();

  await pressButton('Continue as guest');

  expect(getHeading('Where do you watch?')).toBeOnTheScreen();
});

describe('the country picker', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton(/^Country/);
  });

  it('marks the current country', () => {
    expect(screen.getByRole('radio', { name: 'United States' })).toBeChecked();
  });

  it("sets the new guest's country", async () => {
    await enterText('Search countries', 'zealand');
    await pressControl('radio', 'New Zealand');
    await pressButton('Continue as guest');

    expect(getServerData().user.country).toBe('NZ');
  });

  it('says when no country matches', async () => {
    await enterText('Search countries', 'Narnia');

    expect(screen.getByText('No country found')).toBeOnTheScreen();
  });
});
