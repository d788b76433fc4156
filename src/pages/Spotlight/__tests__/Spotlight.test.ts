import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { Film } from '@/api/generated';
import {
  DATE_KEY,
  decideCurrentSet,
  FILMS,
  getServerData,
  goOffline,
  launchGuestStore,
  resumeApp,
} from '@/testing';
import { getButton, getHeading, pressButton, renderApp, startRound } from '@/testing/screens';

const SET_FILMS = [FILMS.fargo, FILMS.alien, FILMS.heat, FILMS.jaws];

const getCropImage = () => screen.getByRole('img', { name: /crop of a poster/ }).findByType(Image);

/** Identifies the target film by the crop's image URL. */
function findTitle(outcome: 'correct' | 'wrong'): string {
  const posterUrl: string = getCropImage().props.source;
  const isTarget = (film: Film) => posterUrl.endsWith(`w500${film.posterPath}`);
  return SET_FILMS.find(film => isTarget(film) === (outcome === 'correct'))?.title ?? '';
}

async function playGame(outcome: 'correct' | 'wrong'): Promise<void> {
  for (const nextLabel of ['Next poster', 'Next poster', 'See your score']) {
    await pressButton(findTitle(outcome));
    await startRound(nextLabel);
  }
}

beforeEach(async () => {
  await decideCurrentSet(await launchGuestStore());
  await renderApp();
  await pressButton('Fargo');
  await startRound('Play Spotlight');
});

it("labels the crop without the film's title", () => {
  expect(screen.getByRole('img', { name: 'A tight crop of a poster' })).toBeOnTheScreen();
});

it('offers the four titles as answers', () => {
  SET_FILMS.forEach(({ title }) => expect(getButton(title)).toBeEnabled());
});

it('widens the crop once', async () => {
  await pressButton(/^Widen/);

  expect(screen.getByRole('img', { name: 'A wide crop of a poster' })).toBeOnTheScreen();
  expect(getButton(/^Widen/)).toBeDisabled();
});

it('gives 1 point after widening', async () => {
  await pressButton(/^Widen/);

  await pressButton(findTitle('correct'));

  expect(getHeading('Correct! +1')).toBeOnTheScreen();
});

it('reveals the poster after a wrong answer', async () => {
  const correctTitle = findTitle('correct');

  await pressButton(findTitle('wrong'));

  expect(screen.getByRole('img', { name: `The poster of ${correctTitle}` })).toBeOnTheScreen();
});

it('accepts no second answer', async () => {
  const correctTitle = findTitle('correct');

  await pressButton(findTitle('wrong'));

  expect(getButton(correctTitle)).toBeDisabled();
});

it("disables a round's buttons at first, so that a double tap costs no points", async () => {
  await pressButton(findTitle('correct'));

  await pressButton('Next poster');

  expect(getButton(/^Widen/)).toBeDisabled();
  expect(getButton('Fargo')).toBeDisabled();
});

it('totals 9 for three correct answers without widening, even offline', async () => {
  await goOffline();

  await playGame('correct');

  expect(screen.getByLabelText('You scored 9 out of 9')).toBeOnTheScreen();
});

it.each([
  ['correct', 'wrong'],
  ['wrong', 'correct'],
] as const)(
  'keeps and syncs the best of a %s and a %s game',
  async (firstOutcome, secondOutcome) => {
    await playGame(firstOutcome);

    await startRound('Play again');
    await playGame(secondOutcome);

    const syncedRounds = getServerData().nightlySets.get(DATE_KEY)?.spotlightRounds;
    expect(screen.getByText('Best score: 9')).toBeOnTheScreen();
    expect(syncedRounds?.map(round => round.points)).toEqual([3, 3, 3]);
  },
);

it('stays open when another device replays the night', async () => {
  getServerData().nightlySets.get(DATE_KEY)?.matchups.splice(0);

  await resumeApp();

  expect(getHeading('Spotlight')).toBeOnTheScreen();
});

it('leads back to Result', async () => {
  await playGame('wrong');

  await pressButton('Back to your film');

  expect(getHeading('Fargo')).toBeOnTheScreen();
});

it('offers Retry when the poster cannot load', () => {
  fireEvent(getCropImage(), 'error');

  expect(screen.getByText("This poster isn't on your phone yet.")).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});
