import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  DATE_KEY,
  decideCurrentSet,
  FILMS,
  getServerData,
  launchGuestStore,
  restartStore,
  services,
  setLocalTime,
} from '@/testing';
import {
  chooseFilms,
  getFilmTitles,
  getHeading,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  startRound,
} from '@/testing/screens';

const SERVICES_OFFER = 'Get films from the services you have';

async function openResult(): Promise<void> {
  await renderApp();
  await pressButton('Fargo');
}

async function replayTonight(): Promise<void> {
  await pressButton('Replay tonight');
  await startRound('Replay');
}

beforeEach(async () => {
  await decideCurrentSet(await launchGuestStore());
  await openResult();
});

it("shows the winner's overview, runtime, genres, age rating and language", () => {
  expect(getHeading('Fargo')).toBeOnTheScreen();
  for (const text of [FILMS.fargo.overview, /1h 38m/, 'Crime', 'Drama', 'Rated R · English']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('groups providers into stream, rent and buy, and credits JustWatch', () => {
  for (const name of ['Stream on Netflix', 'Rent on Apple TV', 'Buy on Google Play']) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText('Streaming data by JustWatch')).toBeOnTheScreen();
});

it.each([
  ['link', 'Stream on Netflix', 'https://watch.test/1'],
  ['button', 'Watch options', 'https://watch.test/1'],
  ['button', 'Trailer', 'https://video.test/1'],
])('opens the %s "%s" at %s', async (role, name, expectedUrl) => {
  await pressControl(role, name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('shares the title, the year and one link', async () => {
  await pressButton('Share');

  expect(services.shareService.shareMessage).toHaveBeenCalledWith(
    'Fargo (1996)\nhttps://www.themoviedb.org/movie/1',
  );
});

it('says when sharing fails', async () => {
  services.shareService.shareMessage.mockRejectedValue(new Error('No share sheet'));

  await pressButton('Share');

  expect(screen.getByText("Couldn't share this film.")).toBeOnTheScreen();
});

it('saves the film with the source "winner"', async () => {
  await pressButton('Save');

  expect(getServerData().savedFilmLog).toMatchObject([
    { filmId: FILMS.fargo.tmdbId, source: 'winner' },
  ]);
});

describe('Replay tonight', () => {
  it('asks first, and says that it works once', async () => {
    await pressButton('Replay tonight');

    expect(screen.getByText(/It works once/)).toBeOnTheScreen();
    expect(getServerData().nightlySets.get(DATE_KEY)?.state).toBe('decided');
  });

  it('hides Result from screen readers while its dialog is open', async () => {
    await pressButton('Replay tonight');

    expect(queryButton('Play Spotlight')).not.toBeOnTheScreen();
  });

  it('restarts the gauntlet at round 1', async () => {
    await replayTonight();

    expect(getFilmTitles()).toEqual(['Fargo', 'Alien']);
  });

  it('does not take the second tap of a double tap as a pick', async () => {
    await pressButton('Replay tonight');
    await pressButton('Replay');

    await chooseFilms('Alien');

    expect(getFilmTitles()).toEqual(['Fargo', 'Alien']);
  });

  it('is not offered a second time', async () => {
    await replayTonight();

    await chooseFilms('Alien', 'Heat', 'Alien');

    expect(getHeading('Alien')).toBeOnTheScreen();
    expect(queryButton('Replay tonight')).not.toBeOnTheScreen();
  });
});

describe('the offer to choose services', () => {
  it('opens My services', async () => {
    await pressButton('Choose');

    expect(getHeading('My services')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    expect(screen.getByText(SERVICES_OFFER)).toBeOnTheScreen();

    await pressButton('No thanks');

    expect(screen.queryByText(SERVICES_OFFER)).not.toBeOnTheScreen();
  });

  it('does not return on the next night', async () => {
    setLocalTime('2027-01-09T18:00');
    await decideCurrentSet(await restartStore());

    await openResult();

    expect(screen.queryByText(SERVICES_OFFER)).not.toBeOnTheScreen();
  });
});
