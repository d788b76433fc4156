import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  failRequests,
  launchAccountStore,
  launchGuestStore,
  launchProStore,
  MOOD_QUERIES,
  setLocalTime,
} from '@/testing';
import {
  getFilmTitles,
  getHeading,
  openTab,
  pressButton,
  renderApp,
  searchMood,
  submitSignInForms,
} from '@/testing/screens';

const FIELD_LABEL = 'Describe a mood';
const { fourFilms, oneFilm } = MOOD_QUERIES;

async function openMoodSearch(): Promise<void> {
  await renderApp();
  await openTab('Mood Search');
}

it('has a guest sign in, and keeps the query', async () => {
  await launchGuestStore();
  await openMoodSearch();

  await searchMood(oneFilm);
  await submitSignInForms();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(oneFilm);
  expect(screen.getByText('1 left today')).toBeOnTheScreen();
});

it('lets a Pro user search again', async () => {
  await launchProStore();
  await openMoodSearch();
  await searchMood(fourFilms);

  await searchMood(oneFilm);

  expect(getFilmTitles()).toEqual(['Babe']);
  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});

it('opens Paywall when the server reports that the free search is used', async () => {
  await launchAccountStore();
  await openMoodSearch();
  failRequests('createMoodSearch', 'search_quota_exhausted');

  await searchMood(oneFilm);

  expect(getHeading('Duskpick Pro')).toBeOnTheScreen();
});

describe('after the free search', () => {
  beforeEach(async () => {
    await launchAccountStore();
    await openMoodSearch();
    await searchMood(oneFilm);
  });

  it('says when the next one arrives', () => {
    expect(screen.getByText('0 left today')).toBeOnTheScreen();
    expect(screen.getByText('Your next free search arrives at midnight.')).toBeOnTheScreen();
  });

  it('grants another at midnight', async () => {
    setLocalTime('2027-01-08T23:59:59');

    await advanceTime(1_000);

    expect(screen.getByText('1 left today')).toBeOnTheScreen();
  });

  it('keeps the results on a second tap on Search', async () => {
    await pressButton('Search');

    expect(getFilmTitles()).toEqual(['Babe']);
  });

  it('leads from the field to Paywall', async () => {
    await pressButton('Get Pro to search again');

    expect(getHeading('Duskpick Pro')).toBeOnTheScreen();
  });

  it('still has the query after a purchase', async () => {
    await pressButton('Get Pro to search again');

    await pressButton('Start free trial');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(oneFilm);
    expect(screen.getByText('Unlimited')).toBeOnTheScreen();
  });
});
