import type { Film } from '@/api/generated';
import type { AppStore } from '@/store/createAppStore';
import { selectCurrentSet } from '@/store/nightlySets/selectors';
import { saveFilm, setFilmWatched } from '@/store/savedFilms/thunks';
import { selectIsFilmSeen } from '@/store/seenFilms/selectors';
import { replaceSeenFilm, setFilmSeen, undoSeenFilmReplacement } from '@/store/seenFilms/thunks';
import { DATE_KEY, FILMS, launchAccountStore, launchStoreOnNewDevice, pickFilms } from '@/testing';

const { fargo, alien, heat, jaws, babe } = FILMS;

let store: AppStore;

beforeEach(async () => {
  store = await launchAccountStore();
});

const getTitles = () => selectCurrentSet(store.getState())?.films.map(film => film.title);
const markSeen = (film: Film) => store.dispatch(replaceSeenFilm(DATE_KEY, film.tmdbId));

it.each([
  ['saved', saveFilm(babe, 'detail')],
  ['seen', setFilmSeen(babe.tmdbId, true)],
])('skips an alternate that is %s', (_state, action) => {
  store.dispatch(action);

  markSeen(fargo);

  expect(getTitles()).toEqual(['Coco', 'Alien', 'Heat', 'Jaws']);
});

it('only records the film when no alternate is left', () => {
  [fargo, alien, heat].forEach(markSeen);

  markSeen(jaws);

  expect(getTitles()).toEqual(['Babe', 'Coco', 'Shrek', 'Jaws']);
  expect(selectIsFilmSeen(store.getState(), jaws.tmdbId)).toBe(true);
});

it('offers the same alternate again after an undo', () => {
  store.dispatch(undoSeenFilmReplacement(markSeen(fargo)));

  markSeen(alien);

  expect(getTitles()).toEqual(['Fargo', 'Babe', 'Heat', 'Jaws']);
});

it('keeps the alternate when an undo follows the first pick', async () => {
  const replacement = markSeen(fargo);
  await pickFilms(store, [babe]);

  store.dispatch(undoSeenFilmReplacement(replacement));

  expect(getTitles()).toEqual(['Babe', 'Alien', 'Heat', 'Jaws']);
});

it('counts a watched film in Saved as seen', () => {
  store.dispatch(saveFilm(babe, 'detail'));

  store.dispatch(setFilmWatched(babe.tmdbId, true));

  expect(selectIsFilmSeen(store.getState(), babe.tmdbId)).toBe(true);
});

it('syncs a seen film to another device', async () => {
  markSeen(fargo);

  const otherStore = await launchStoreOnNewDevice();

  expect(selectIsFilmSeen(otherStore.getState(), fargo.tmdbId)).toBe(true);
});
