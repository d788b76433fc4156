import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  DATE_KEY,
  FILMS,
  getServerData,
  goOffline,
  goOnline,
  setLocalTime,
} from '@/testing';
import {
  chooseFilms,
  getButton,
  getFilmTitles,
  getHeading,
  pressButton,
  renderApp,
  renderGuestApp,
  startRound,
} from '@/testing/screens';

jest.mock('expo-haptics');

const getRoundIndicator = (round: number) =>
  screen.getByRole('img', { name: `Round ${round} of 3` });

beforeEach(async () => {
  await renderGuestApp();
  await startRound('Start');
});

it('pairs films 1 and 2, then 3 and 4, then the two winners', async () => {
  expect(getFilmTitles()).toEqual(['Fargo', 'Alien']);

  await chooseFilms('Alien');
  expect(getFilmTitles()).toEqual(['Heat', 'Jaws']);

  await chooseFilms('Heat');
  expect(getFilmTitles()).toEqual(['Alien', 'Heat']);
});

it("shows a film's year, runtime, rating and synopsis", () => {
  expect(getButton('Fargo')).toHaveTextContent(/7\.9.*1996 · 1h 38m/);
  expect(screen.getByText(FILMS.fargo.overview)).toBeOnTheScreen();
});

it('ends on Result, even offline', async () => {
  await goOffline();

  await chooseFilms('Fargo', 'Jaws', 'Jaws');

  expect(getHeading('Jaws')).toBeOnTheScreen();
});

it('syncs an offline gauntlet on reconnect', async () => {
  await goOffline();
  await chooseFilms('Fargo', 'Jaws', 'Jaws');

  await goOnline();

  expect(getServerData().nightlySets.get(DATE_KEY)?.state).toBe('decided');
});

it('announces each round and the winner', async () => {
  await chooseFilms('Fargo', 'Jaws', 'Jaws');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
    'Round 1 of 3: Fargo or Alien',
    'Round 2 of 3: Heat or Jaws',
    'Round 3 of 3: Fargo or Jaws',
    "Tonight's film: Jaws",
  ]);
});

it('gives haptic feedback on a pick', async () => {
  await pressButton('Fargo');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('ignores a tap within 300 ms of a pick', async () => {
  await pressButton('Fargo');
  await advanceTime(299);

  await chooseFilms(getFilmTitles()[0] ?? '');

  expect(getRoundIndicator(2)).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('has nothing to undo in round 1', () => {
  expect(getButton('Undo last pick')).toBeDisabled();
});

it('returns to the previous round on Undo', async () => {
  await chooseFilms('Fargo', 'Heat');

  await pressButton('Undo last pick');

  expect(getRoundIndicator(2)).toBeOnTheScreen();
  expect(getFilmTitles()).toEqual(['Heat', 'Jaws']);
});

it('resumes in the same round after the app is killed offline', async () => {
  await goOffline();
  await chooseFilms('Alien', 'Jaws');

  await renderApp();
  await pressButton('Continue');

  expect(getFilmTitles()).toEqual(['Alien', 'Jaws']);
});

it('returns to Tonight with the new set and an explanation when 17:00 passes', async () => {
  setLocalTime('2027-01-09T16:59');
  await chooseFilms('Fargo');

  setLocalTime('2027-01-09T17:01');
  await pressButton('Heat');

  expect(getHeading('Theme 2027-01-09')).toBeOnTheScreen();
  expect(screen.getByText(/Missed: “Theme 2027-01-08”/)).toBeOnTheScreen();
  expect(getButton('Start')).toBeOnTheScreen();
});
