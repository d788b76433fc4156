import { screen } from '@testing-library/react-native';

import type { Film } from '@/api/generated';
import { saveFilm, setFilmWatched } from '@/store/savedFilms/thunks';
import {
  DATE_KEY,
  FILMS,
  getServerData,
  goOffline,
  launchAccountStore,
  launchGuestStore,
  MOOD_QUERIES,
} from '@/testing';
import {
  chooseFilms,
  getFilmTitles,
  getHeading,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  searchMood,
  startRound,
} from '@/testing/screens';

const { fargo, jaws, babe, coco, shrek } = FILMS;

async function openSavedWithWatchedFargo(unwatchedFilms: Film[]): Promise<void> {
  const store = await launchGuestStore();
  [fargo, ...unwatchedFilms].forEach(film => store.dispatch(saveFilm(film, 'detail')));
  store.dispatch(setFilmWatched(fargo.tmdbId, true));
  await renderApp();
  await openTab('Saved');
}

/** Chooses the left film of each round. Returns the titles of the four, the winner first. */
async function playGauntlet(): Promise<string[]> {
  await startRound('Help me pick');
  const titles = new Set<string>();
  for (let round = 1; round <= 3; round++) {
    const roundTitles = getFilmTitles();
    roundTitles.forEach(title => titles.add(title));
    await chooseFilms(...roundTitles.slice(0, 1));
  }
  return [...titles];
}

it('is not offered with fewer than four unwatched films', async () => {
  await openSavedWithWatchedFargo([babe, coco, shrek]);

  expect(queryButton('Help me pick')).not.toBeOnTheScreen();
});

describe('with four unwatched saved films', () => {
  beforeEach(() => openSavedWithWatchedFargo([jaws, babe, coco, shrek]));

  it('leaves the watched film out', async () => {
    const titles = await playGauntlet();

    expect(titles.sort()).toEqual(['Babe', 'Coco', 'Jaws', 'Shrek']);
  });

  it("ends on the winner's detail, even offline", async () => {
    await goOffline();

    const [winnerTitle = ''] = await playGauntlet();

    expect(screen.getByText('Your pick')).toBeOnTheScreen();
    expect(getHeading(winnerTitle)).toBeOnTheScreen();
  });

  it('returns to round 1 on Undo', async () => {
    await startRound('Help me pick');
    const firstRoundTitles = getFilmTitles();
    await chooseFilms(...firstRoundTitles.slice(0, 1));

    await pressButton('Undo last pick');

    expect(getFilmTitles()).toEqual(firstRoundTitles);
  });

  it("leaves tonight's set alone", async () => {
    await playGauntlet();

    expect(getServerData().nightlySets.get(DATE_KEY)?.state).toBe('pending');
  });
});

it('runs on mood results', async () => {
  await launchAccountStore();
  await renderApp();
  await openTab('Mood Search');
  await searchMood(MOOD_QUERIES.fourFilms);

  const titles = await playGauntlet();

  expect(titles.sort()).toEqual(['Alien', 'Fargo', 'Heat', 'Jaws']);
});
