import {
  decideCurrentSet,
  launchGuestStore,
  restartStore,
  services,
  setLocalTime,
} from '@/testing';
import { getFilmTitles, pressButton, queryButton, renderApp } from '@/testing/screens';

beforeEach(async () => {
  await decideCurrentSet(await launchGuestStore());
  await renderApp();
});

it("schedules the next night's reminder when accepted", async () => {
  await pressButton('Remind me');

  expect(services.reminders.firstOccurrence).toBe('2027-01-09T19:00-05:00');
});

it('stays dismissed after a restart', async () => {
  await pressButton('No thanks');

  await renderApp();

  expect(queryButton('Remind me')).not.toBeOnTheScreen();
});

it('does not return on the next decided night', async () => {
  setLocalTime('2027-01-09T18:00');
  await decideCurrentSet(await restartStore());

  await renderApp();

  expect(getFilmTitles()).toEqual(['Fargo']);
  expect(queryButton('Remind me')).not.toBeOnTheScreen();
});
