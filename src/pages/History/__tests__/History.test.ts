import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { recordSpotlightGame } from '@/store/nightlySets/thunks';
import {
  decideCurrentSet,
  flushPendingWork,
  goOffline,
  holdResponses,
  launchAccountStore,
  launchGuestStore,
  reinstallApp,
  resumeStore,
  setLocalTime,
} from '@/testing';
import { getButton, getFilmTitles, getHeading, pressButton, renderApp } from '@/testing/screens';

const getNightHeadings = () => screen.queryAllByRole('heading', { name: /January/ });

async function openHistory(): Promise<void> {
  await renderApp();
  await pressButton('History');
}

async function scrollToEnd(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await flushPendingWork();
}

it("is empty while the first night's set is undecided", async () => {
  await launchGuestStore();

  await openHistory();

  expect(screen.getByText('No past nights yet')).toBeOnTheScreen();
});

it('shows a skeleton while it loads', async () => {
  await launchGuestStore();
  holdResponses('listNightlySets');

  await openHistory();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('includes a night that was decided offline', async () => {
  const store = await launchGuestStore();
  await goOffline();
  await decideCurrentSet(store);

  await openHistory();

  expect(getFilmTitles()).toEqual(['Fargo']);
});

describe('with three missed nights and a decided one from another device', () => {
  beforeEach(async () => {
    const store = await launchAccountStore();
    for (const day of ['09', '10', '11']) {
      setLocalTime(`2027-01-${day}T18:00`);
      await resumeStore(store);
    }
    await decideCurrentSet(store);
    const answers = [1, 2, 3].map(id => ({ targetFilmId: id, answerFilmId: id, widened: true }));
    store.dispatch(recordSpotlightGame('2027-01-11', answers));
    await reinstallApp();
    await launchAccountStore();
    await openHistory();
  });

  it("shows a decided night's date, theme, winner and Spotlight score", () => {
    expect(getHeading('Monday 11 January')).toBeOnTheScreen();
    expect(getButton('Fargo')).toHaveTextContent(/Theme 2027-01-11/);
    expect(screen.getByText('Spotlight 3/9')).toBeOnTheScreen();
  });

  it('marks the unfinished nights as missed', async () => {
    await scrollToEnd();

    expect(screen.getAllByText('Missed')).toHaveLength(3);
  });

  it("opens a winner's detail", async () => {
    await pressButton('Fargo');

    expect(getHeading('Fargo')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    expect(getNightHeadings()).toHaveLength(3);

    await scrollToEnd();

    expect(getNightHeadings()).toHaveLength(4);
  });

  it('shows the loaded nights offline, with a notice', async () => {
    await scrollToEnd();
    await goOffline();

    await openHistory();

    expect(getNightHeadings()).toHaveLength(4);
    expect(screen.getByText("You're offline, so some nights may be missing.")).toBeOnTheScreen();
  });
});
