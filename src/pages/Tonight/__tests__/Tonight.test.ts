import { screen } from '@testing-library/react-native';

import { changePreferences } from '@/store/preferences/slice';
import {
  advanceTime,
  clearFaults,
  decideCurrentSet,
  failRequests,
  FILMS,
  goOffline,
  goOnline,
  holdResponses,
  launchGuestStore,
  pickFilms,
  resumeApp,
  setDeviceTimeZone,
  setLocalTime,
} from '@/testing';
import {
  getButton,
  getFilmTitles,
  getHeading,
  pressButton,
  queryButton,
  renderApp,
  renderGuestApp,
} from '@/testing/screens';

const FOUR_TITLES = ['Fargo', 'Alien', 'Heat', 'Jaws'];

describe('an undecided set', () => {
  it('shows the theme, four films and Start', async () => {
    await renderGuestApp();

    expect(screen.getByText('Tonight · Friday 8 January')).toBeOnTheScreen();
    expect(getHeading('Theme 2027-01-08')).toBeOnTheScreen();
    expect(screen.getByText('Blurb 2027-01-08')).toBeOnTheScreen();
    expect(getFilmTitles()).toEqual(FOUR_TITLES);
    expect(getButton('Start')).toBeEnabled();
  });

  it('disables round 1 for the second tap of a double tap on Start', async () => {
    await renderGuestApp();

    await pressButton('Start');

    expect(getButton('Fargo')).toBeDisabled();
  });

  it('offers Continue after a pick', async () => {
    await pickFilms(await launchGuestStore(), [FILMS.fargo]);

    await renderApp();

    expect(getButton('Continue')).toBeEnabled();
  });

  it('stays playable during the next day, under a countdown', async () => {
    setLocalTime('2027-01-09T12:48');

    await renderGuestApp();

    expect(screen.getByText('Still open · new four in 4h 12m')).toBeOnTheScreen();
    expect(getButton('Start')).toBeEnabled();
  });

  it('opens Film detail from a card', async () => {
    await renderGuestApp();

    await pressButton('Alien');

    expect(getHeading('Alien')).toBeOnTheScreen();
  });

  it('is reported as missed on the next night', async () => {
    await launchGuestStore();
    setLocalTime('2027-01-09T18:00');

    await renderApp();

    expect(screen.getByText(/Missed: “Theme 2027-01-08”/)).toBeOnTheScreen();
  });
});

describe('a decided set', () => {
  beforeEach(async () => decideCurrentSet(await launchGuestStore()));

  it.each([
    ['04:59', "Tonight's film"],
    ['05:00', 'Last night'],
  ])('shows the winner at %s under "%s"', async (time, expectedLabel) => {
    setLocalTime(`2027-01-09T${time}`);

    await renderApp();

    expect(screen.getByText(`${expectedLabel} · Theme 2027-01-08`)).toBeOnTheScreen();
    expect(getFilmTitles()).toEqual(['Fargo']);
  });

  it('counts down to 17:00', async () => {
    setLocalTime('2027-01-09T16:00');
    await renderApp();

    await advanceTime(1_000);

    expect(screen.getByRole('timer')).toHaveTextContent(/00:59:59/);
  });

  it('is replaced by the next set when 17:00 passes', async () => {
    setLocalTime('2027-01-09T16:59:59');
    await renderApp();

    await advanceTime(1_000);

    expect(getHeading('Theme 2027-01-09')).toBeOnTheScreen();
    expect(screen.queryByText(/Missed:/)).not.toBeOnTheScreen();
  });

  it("opens Result from the winner's card", async () => {
    await renderApp();

    await pressButton('Fargo');

    expect(getButton('Play Spotlight')).toBeOnTheScreen();
  });
});

describe('a night whose set is not on the phone', () => {
  beforeEach(async () => {
    await launchGuestStore();
    setLocalTime('2027-01-09T18:00');
  });

  it('waits for no other request', async () => {
    (['getUser', 'syncSavedFilms', 'syncSeenFilms', 'getProviderList'] as const).forEach(
      holdResponses,
    );

    await renderApp();

    expect(getHeading('Theme 2027-01-09')).toBeOnTheScreen();
  });

  it('shows a skeleton while the request is under 10 seconds old', async () => {
    holdResponses('getOrCreateNightlySet');
    await renderApp();

    await advanceTime(9_999);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('counts a request of 10 seconds as offline', async () => {
    holdResponses('getOrCreateNightlySet');
    await renderApp();

    await advanceTime(10_000);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it("shows last night's set read-only while offline", async () => {
    await goOffline();

    await renderApp();

    expect(screen.getByText("You're offline. Here are your last four.")).toBeOnTheScreen();
    expect(getFilmTitles()).toEqual(FOUR_TITLES);
    expect(queryButton('Start')).not.toBeOnTheScreen();
  });

  it('loads the set on reconnect', async () => {
    await goOffline();
    await renderApp();

    await goOnline();

    expect(getHeading('Theme 2027-01-09')).toBeOnTheScreen();
  });

  it('loads the set on Retry', async () => {
    failRequests('getOrCreateNightlySet', 'database_unavailable');
    await renderApp();
    clearFaults();

    await pressButton('Retry');

    expect(getHeading('Theme 2027-01-09')).toBeOnTheScreen();
  });

  it("asks to check the phone's date when the server refuses the dateKey", async () => {
    failRequests('getOrCreateNightlySet', 'date_key_out_of_range');

    await renderApp();

    expect(screen.getByText("Check your phone's date")).toBeOnTheScreen();
  });
});

it('leads to Settings when no four films fit the filters', async () => {
  const store = await launchGuestStore();
  store.dispatch(changePreferences({ maxRuntimeMinutes: 90 }));
  await renderApp();

  await pressButton('Change filters');

  expect(getButton('Longest film, 90 minutes')).toBeOnTheScreen();
});

it("shows the earlier night's existing set after a resume in a zone further west", async () => {
  setDeviceTimeZone('Europe/London');
  await decideCurrentSet(await launchGuestStore());
  setLocalTime('2027-01-09T18:00Z');
  await renderApp();
  expect(getHeading('Theme 2027-01-09')).toBeOnTheScreen();

  setDeviceTimeZone('America/Los_Angeles');
  await resumeApp();

  expect(screen.getByText('Last night · Theme 2027-01-08')).toBeOnTheScreen();
});
