import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceFrame,
  advanceTime,
  clearFaults,
  countRequests,
  dropResponses,
  EMAIL,
  failRequests,
  getServerData,
  goOffline,
  goOnline,
  holdResponses,
  launchAccountStore,
  MOOD_QUERIES,
} from '@/testing';
import {
  enterText,
  getButton,
  getFilmTitles,
  openTab,
  pressButton,
  renderApp,
  searchMood,
} from '@/testing/screens';

const FIELD_LABEL = 'Describe a mood';
const { fourFilms, oneFilm } = MOOD_QUERIES;

beforeEach(async () => {
  await launchAccountStore();
  await renderApp();
  await openTab('Mood Search');
});

describe('the field', () => {
  it.each([
    [5, 'Use at least 10 characters'],
    [201, 'Use at most 200 characters'],
  ])('disables Search at %d characters, with a hint', async (length, expectedHint) => {
    await enterText(FIELD_LABEL, `   ${'x'.repeat(length)}   `);

    expect(getButton('Search')).toBeDisabled();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('announces its length hint', async () => {
    await enterText(FIELD_LABEL, 'snowy');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at least 10 characters',
    );
  });

  it('is filled by an example mood without a search', async () => {
    await pressButton('rough day, I need a hug');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('rough day, I need a hug');
    expect(countRequests('createMoodSearch')).toBe(0);
  });
});

describe('results', () => {
  it('show a skeleton while they load', async () => {
    holdResponses('createMoodSearch');

    await searchMood(fourFilms);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('list the films in order, each with its reason', async () => {
    await searchMood(`  ${fourFilms} `);

    expect(getFilmTitles()).toEqual(['Fargo', 'Alien', 'Heat', 'Jaws']);
    expect(getButton('Heat')).toHaveTextContent(/Reason for Heat/);
  });

  it('open Film detail, which saves with the source "mood"', async () => {
    await searchMood(oneFilm);

    await pressButton('Babe');
    await pressButton('Save');

    expect(getServerData(EMAIL).savedFilmLog).toMatchObject([{ source: 'mood' }]);
  });

  it('ask for other words, and use no quota, when nothing matches', async () => {
    await searchMood('qwerty asdfgh');

    expect(screen.getByText('Try describing it differently')).toBeOnTheScreen();
    expect(screen.getByText('1 left today')).toBeOnTheScreen();
  });

  it('reopen from a past search without a request', async () => {
    await searchMood(oneFilm);
    await pressButton('Clear');

    await pressButton(oneFilm);

    expect(getFilmTitles()).toEqual(['Babe']);
    expect(countRequests('createMoodSearch')).toBe(1);
  });
});

describe('failures', () => {
  it('show "You\'re offline" after 10 seconds without a response', async () => {
    holdResponses('createMoodSearch');
    await searchMood(fourFilms);

    await advanceTime(10_000);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('say when the rate limit ends', async () => {
    failRequests('createMoodSearch', 'rate_limited', 1_200);

    await searchMood(fourFilms);

    expect(screen.getByText(/this hour's limit\. Try again in 20 minutes/)).toBeOnTheScreen();
  });

  it('recover a lost response on Retry', async () => {
    dropResponses('createMoodSearch');
    await searchMood(oneFilm);
    clearFaults();

    await pressButton('Retry');

    expect(getFilmTitles()).toEqual(['Babe']);
  });

  it('recover a lost response on Retry after a reconnect has reported the quota as used', async () => {
    dropResponses('createMoodSearch');
    await searchMood(oneFilm);
    clearFaults();
    await goOffline();
    await goOnline();

    await pressButton('Retry');

    expect(getFilmTitles()).toEqual(['Babe']);
  });
});

it('keeps a search when a list response from before it arrives late', async () => {
  const releaseResponses = holdResponses('listMoodSearches');
  await goOffline();
  await goOnline();
  await searchMood(oneFilm);

  await releaseResponses();
  await advanceFrame();

  expect(screen.getByText('0 left today')).toBeOnTheScreen();
  expect(getButton(oneFilm)).toBeOnTheScreen();
});
