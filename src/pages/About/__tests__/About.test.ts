import { screen } from '@testing-library/react-native';

import { getHeading, openTab, pressButton, renderGuestApp } from '@/testing/screens';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

beforeEach(async () => {
  await renderGuestApp();
  await openTab('Settings');
  await pressButton('About');
});

it("shows the version, TMDB's notice, the JustWatch credit and what data is kept", () => {
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(
    screen.getByText(/not endorsed, certified, or otherwise approved by TMDB/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/JustWatch/)).toBeOnTheScreen();
  expect(getHeading('What we keep')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'Cancelling'],
  ['Privacy', 'Deleting your data'],
])('opens %s, which covers "%s"', async (page, expectedHeading) => {
  await pressButton(page);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});
