import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { saveFilm } from '@/store/savedFilms/thunks';
import {
  advanceTime,
  FILMS,
  flushPendingWork,
  getServerSavedFilmIds,
  goOffline,
  goOnline,
  launchGuestStore,
  saveFilmsOnServer,
} from '@/testing';
import {
  getButton,
  getFilmTitles,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
} from '@/testing/screens';

const getWatchedToggle = (title: string) =>
  screen.getByRole('checkbox', { name: `Watched ${title}` });

async function openSaved(): Promise<void> {
  await renderApp();
  await openTab('Saved');
}

/** The gesture itself runs in native code, so this reports its completion. */
async function swipeRow(title: string): Promise<void> {
  fireEvent(getButton(title), 'swipeableOpen');
  await flushPendingWork();
}

describe('an empty list', () => {
  beforeEach(async () => {
    await launchGuestStore();
    await openSaved();
  });

  it('says what the tab is for', () => {
    expect(screen.getByText('Films you save appear here.')).toBeOnTheScreen();
  });

  it("shows another device's save after a pull to refresh", async () => {
    saveFilmsOnServer([FILMS.coco]);

    fireEvent(screen.UNSAFE_getByType(FlatList).findByType(RefreshControl), 'refresh');
    await flushPendingWork();

    expect(getFilmTitles()).toEqual(['Coco']);
  });
});

describe('a list of three films', () => {
  beforeEach(async () => {
    const store = await launchGuestStore();
    for (const film of [FILMS.heat, FILMS.fargo, FILMS.jaws]) {
      store.dispatch(saveFilm(film, 'detail'));
      await advanceTime(1_000);
    }
    await openSaved();
  });

  it('is sorted newest first', () => {
    expect(getFilmTitles()).toEqual(['Jaws', 'Fargo', 'Heat']);
  });

  it('marks a film as watched', async () => {
    await pressControl('checkbox', 'Watched Fargo');

    expect(getWatchedToggle('Fargo')).toBeChecked();
    expect(getWatchedToggle('Heat')).not.toBeChecked();
  });

  it('deletes a swiped film at once', async () => {
    await swipeRow('Fargo');

    expect(getFilmTitles()).toEqual(['Jaws', 'Heat']);
  });

  it("deletes a film through the screen reader's action", async () => {
    fireEvent(getButton('Fargo'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await flushPendingWork();

    expect(getFilmTitles()).toEqual(['Jaws', 'Heat']);
  });

  it('restores the position and the watched state on Undo', async () => {
    await pressControl('checkbox', 'Watched Fargo');
    await swipeRow('Fargo');
    await advanceTime(4_900);

    await pressButton('Undo');

    expect(getFilmTitles()).toEqual(['Jaws', 'Fargo', 'Heat']);
    expect(getWatchedToggle('Fargo')).toBeChecked();
  });

  it('hides Undo after 5 seconds', async () => {
    await swipeRow('Fargo');

    await advanceTime(5_500);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  it('syncs an offline deletion on reconnect', async () => {
    await goOffline();
    await swipeRow('Fargo');

    await goOnline();

    expect(getServerSavedFilmIds()).toEqual([FILMS.heat.tmdbId, FILMS.jaws.tmdbId]);
  });
});
