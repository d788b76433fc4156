import { screen } from '@testing-library/react-native';

import type { Film } from '@/api/generated';
import {
  clearFaults,
  createFilm,
  dropResponses,
  failRequests,
  getServerSavedFilmIds,
  holdResponses,
  launchGuestStore,
  saveFilmsOnServer,
  setLocalTime,
} from '@/testing';
import { getButton, getHeading, openTab, pressButton, renderApp } from '@/testing/screens';

/** Not in tonight's set, so the phone has only its summary. */
const film = createFilm(100, { title: 'Carol' });

async function openSavedFilm(savedFilm: Film): Promise<void> {
  saveFilmsOnServer([savedFilm]);
  await renderApp();
  await openTab('Saved');
  await pressButton(savedFilm.title);
}

beforeEach(launchGuestStore);

it("loads a film's details and providers", async () => {
  await openSavedFilm(film);

  expect(screen.getByText(film.overview)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Stream on Netflix' })).toBeOnTheScreen();
});

it('shows the summary and a skeleton while the details load', async () => {
  holdResponses('getFilm');

  await openSavedFilm(film);

  expect(getHeading('Carol')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('unsaves a saved film', async () => {
  await openSavedFilm(film);

  await pressButton('Unsave');

  expect(getButton('Save')).toBeOnTheScreen();
  expect(getServerSavedFilmIds()).toEqual([]);
});

it('shows no year or runtime when they are unknown', async () => {
  await openSavedFilm({ ...film, year: null, runtime: null, overview: '' });

  expect(screen.queryByText(/null|\dm\b/)).not.toBeOnTheScreen();
});

it('shows the certification NR as "Not rated"', async () => {
  await openSavedFilm({ ...film, certification: 'NR' });

  expect(screen.getByText('Not rated · English')).toBeOnTheScreen();
});

it('expands a long overview', async () => {
  const overview = `${'A long winter. '.repeat(20)}The end.`;
  await openSavedFilm({ ...film, overview });

  await pressButton(/More$/);

  expect(screen.getByText(overview)).toBeOnTheScreen();
});

it('says when TMDB no longer has the film', async () => {
  failRequests('getFilm', 'film_not_found');

  await openSavedFilm(film);

  expect(screen.getByText('There are no more details about this film.')).toBeOnTheScreen();
});

it.each([
  ['getFilm', "You're offline, so some details are missing.", film.overview],
  ['getProviderList', "You're offline", 'Netflix'],
] as const)('recovers from a failed %s on Retry', async (operationId, notice, expectedText) => {
  dropResponses(operationId);
  await openSavedFilm(film);
  expect(screen.getByText(notice)).toBeOnTheScreen();

  clearFaults();
  await pressButton('Retry');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a provider list older than 24 hours when its refetch fails', async () => {
  await openSavedFilm(film);
  setLocalTime('2027-01-10T18:00');
  failRequests('getProviderList', 'film_data_unavailable');

  await openSavedFilm(film);

  expect(screen.getByRole('link', { name: 'Stream on Netflix' })).toBeOnTheScreen();
});
