import { refreshClockIfDue } from '@/store/clock/thunks';
import type { AppStore } from '@/store/createAppStore';
import { enableReminder } from '@/store/reminders/thunks';
import { deleteAccount, signOutAccount } from '@/store/session/thunks';
import {
  decideCurrentSet,
  EMAIL,
  flushPendingWork,
  getServerData,
  launchAccountStore,
  resumeStore,
  services,
  setDeviceTimeZone,
  setLocalTime,
} from '@/testing';

let store: AppStore;

beforeEach(async () => {
  store = await launchAccountStore();
  await store.dispatch(enableReminder());
  await flushPendingWork();
});

it("schedules tonight's reminder while the set is pending", () => {
  expect(services.reminders.firstOccurrence).toBe('2027-01-08T19:00-05:00');
});

it('skips a decided night', async () => {
  await decideCurrentSet(store);

  expect(services.reminders.firstOccurrence).toBe('2027-01-09T19:00-05:00');
});

it('schedules nothing in the past, however often the app resumes', async () => {
  setLocalTime('2027-01-08T20:00');

  await resumeStore(store);
  await resumeStore(store);
  await resumeStore(store);

  expect(services.reminders.firstOccurrence).toBe('2027-01-09T19:00-05:00');
});

it("follows the device's time zone", async () => {
  setDeviceTimeZone('America/Los_Angeles');

  await resumeStore(store);

  expect(services.reminders.firstOccurrence).toBe('2027-01-08T19:00-08:00');
});

it('turns reminders off on this phone only when the permission is revoked', async () => {
  services.reminders.permission = 'denied';

  await resumeStore(store);

  expect(services.reminders.firstOccurrence).toBeNull();
  expect(getServerData(EMAIL).user.reminderOn).toBe(true);
});

it.each([
  ['sign-out', signOutAccount],
  ['account deletion', deleteAccount],
])('cancels reminders on %s', async (_event, endSession) => {
  await store.dispatch(endSession());

  expect(services.reminders.firstOccurrence).toBeNull();
});

it('leaves a reminder scheduled when it falls due with the app open', () => {
  setLocalTime('2027-01-08T19:00:01');

  store.dispatch(refreshClockIfDue());

  expect(services.reminders.firstOccurrence).toBe('2027-01-08T19:00-05:00');
});
