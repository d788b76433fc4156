import { fireEvent, screen } from '@testing-library/react-native';

import { setFilmSeen } from '@/store/seenFilms/thunks';
import {
  FILMS,
  flushPendingWork,
  getServerSavedFilmIds,
  getServerSeenFilmIds,
  goOffline,
  launchGuestStore,
  pickFilms,
} from '@/testing';
import {
  getButton,
  getFilmTitles,
  getHeading,
  openSheet,
  pressButton,
  renderApp,
  renderGuestApp,
} from '@/testing/screens';

async function chooseMenuItem(title: string, label: string): Promise<void> {
  await openSheet(`Options for ${title}`);
  await pressButton(label);
}

it('replaces a seen film at once, even offline', async () => {
  await renderGuestApp();
  await goOffline();

  await chooseMenuItem('Alien', 'Seen it');

  expect(getFilmTitles()).toEqual(['Fargo', 'Babe', 'Heat', 'Jaws']);
  expect(screen.getByText('Swapped out Alien')).toBeOnTheScreen();
});

it('restores a seen film on Undo', async () => {
  await renderGuestApp();
  await chooseMenuItem('Alien', 'Seen it');

  await pressButton('Undo');

  expect(getFilmTitles()).toEqual(['Fargo', 'Alien', 'Heat', 'Jaws']);
  expect(getServerSeenFilmIds()).toEqual([]);
});

it('only records a seen film once picks have started', async () => {
  await pickFilms(await launchGuestStore(), [FILMS.fargo]);
  await renderApp();

  await chooseMenuItem('Jaws', 'Seen it');

  expect(screen.getByText('Marked Jaws as seen')).toBeOnTheScreen();
  expect(getFilmTitles()).toContain('Jaws');
  expect(getServerSeenFilmIds()).toEqual([FILMS.jaws.tmdbId]);
});

it('unmarks a seen film that is still in the set', async () => {
  const store = await launchGuestStore();
  store.dispatch(setFilmSeen(FILMS.jaws.tmdbId, true));
  await renderApp();

  await chooseMenuItem('Jaws', "Haven't seen it");

  expect(getServerSeenFilmIds()).toEqual([]);
});

it('hides Tonight from screen readers while it is open', async () => {
  await renderGuestApp();

  await openSheet('Options for Heat');

  expect(getFilmTitles()).toEqual([]);
});

it('saves a film', async () => {
  await renderGuestApp();

  await chooseMenuItem('Heat', 'Save');

  expect(getServerSavedFilmIds()).toEqual([FILMS.heat.tmdbId]);
});

it('acts once on a double tap', async () => {
  await renderGuestApp();
  await openSheet('Options for Heat');
  const saveButton = getButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPendingWork();

  expect(getServerSavedFilmIds()).toEqual([FILMS.heat.tmdbId]);
});

it('opens Film detail', async () => {
  await renderGuestApp();

  await chooseMenuItem('Heat', 'Details');

  expect(getHeading('Where to stream')).toBeOnTheScreen();
  expect(screen.getByText(FILMS.heat.overview)).toBeOnTheScreen();
});
