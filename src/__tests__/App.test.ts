import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { saveFilm } from '@/store/savedFilms/thunks';
import {
  FILMS,
  goOffline,
  holdResponses,
  launchAccountStore,
  launchGuestStore,
  resumeApp,
  revokeAllTokens,
  services,
} from '@/testing';
import {
  getButton,
  getFilmTitles,
  openTab,
  pressButton,
  renderApp,
  renderGuestApp,
} from '@/testing/screens';

describe('the recovery screen', () => {
  beforeEach(async () => {
    // React logs the errors that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const store = await launchGuestStore();
    await goOffline();
    store.dispatch(saveFilm(FILMS.coco, 'detail'));
  });

  it('recovers from a failed read at launch with the stored data intact', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Read failed'));
    await renderApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');
    await openTab('Saved');

    expect(getFilmTitles()).toEqual(['Coco']);
  });

  it('recovers from a render error with the stored data intact', async () => {
    services.TimePicker = () => {
      throw new Error('Render failed');
    };
    await renderApp();
    await openTab('Settings');
    await pressButton(/^Time/);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');
    await openTab('Saved');

    expect(getFilmTitles()).toEqual(['Coco']);
  });
});

it('opens Tonight when a reminder is tapped', async () => {
  await renderGuestApp();
  await openTab('Settings');
  await pressButton('About');

  act(() => services.reminders.tapNotification());

  expect(getButton('Start')).toBeOnTheScreen();
});

it('returns a signed-in user to Welcome after a 401, and says why', async () => {
  await launchAccountStore();
  await renderApp();

  revokeAllTokens();
  await resumeApp();

  expect(getButton('Continue as guest')).toBeOnTheScreen();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

it('shows the cached set at launch without waiting for the server', async () => {
  await launchGuestStore();
  holdResponses('getOrCreateNightlySet');

  await renderApp();

  expect(getFilmTitles()).toHaveLength(4);
});
