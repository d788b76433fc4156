import * as Notifications from 'expo-notifications';
import { DateTime } from 'luxon';

import { createDeviceReminders } from '../deviceReminders';
import { mockNotificationCenter } from './mockNotificationCenter';

jest.mock('expo-notifications');

const { DENIED, GRANTED, UNDETERMINED } = Notifications.PermissionStatus;

function parseLocalTime(localTime: string): DateTime {
  return DateTime.fromISO(localTime, { zone: 'America/New_York' });
}

function setLocalTime(localTime: string): void {
  jest.useFakeTimers({ now: parseLocalTime(localTime).toMillis() });
}

let notificationCenter: ReturnType<typeof mockNotificationCenter>;

beforeEach(() => {
  notificationCenter = mockNotificationCenter();
  setLocalTime('2027-01-08T18:00');
});

afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  const firstOccurrence = parseLocalTime('2027-01-08T19:00');

  it('creates a dated trigger for each of the next 14 days', async () => {
    await createDeviceReminders().schedule(firstOccurrence);

    const times = notificationCenter.getScheduledTimes();
    expect(times).toHaveLength(14);
    expect(times.at(0)).toBe('2027-01-09T00:00:00.000Z');
    expect(times.at(-1)).toBe('2027-01-22T00:00:00.000Z');
  });

  it.each([
    ['starts', '2027-03-13T19:00', ['2027-03-14T00:00:00.000Z', '2027-03-14T23:00:00.000Z']],
    ['ends', '2027-11-06T19:00', ['2027-11-06T23:00:00.000Z', '2027-11-08T00:00:00.000Z']],
  ])('keeps the local time when DST %s', async (_transition, localTime, expectedTimes) => {
    await createDeviceReminders().schedule(parseLocalTime(localTime));

    expect(notificationCenter.getScheduledTimes().slice(0, 2)).toEqual(expectedTimes);
  });

  it('omits an occurrence in the past', async () => {
    setLocalTime('2027-01-08T20:00');

    await createDeviceReminders().schedule(firstOccurrence);

    expect(notificationCenter.getScheduledTimes().at(0)).toBe('2027-01-10T00:00:00.000Z');
  });

  it('leaves one trigger per date after concurrent calls', async () => {
    const reminders = createDeviceReminders();

    await Promise.all([1, 2, 3].map(() => reminders.schedule(firstOccurrence)));

    expect(notificationCenter.getScheduledTimes()).toHaveLength(14);
  });

  it("removes tonight's trigger when the first occurrence moves to tomorrow", async () => {
    const reminders = createDeviceReminders();
    await reminders.schedule(firstOccurrence);

    await reminders.schedule(firstOccurrence.plus({ days: 1 }));

    expect(notificationCenter.getScheduledTimes().at(0)).toBe('2027-01-10T00:00:00.000Z');
  });
});

describe('cancel', () => {
  it('removes the triggers of a schedule call that is still in flight', async () => {
    const reminders = createDeviceReminders();

    await Promise.all([reminders.schedule(parseLocalTime('2027-01-08T19:00')), reminders.cancel()]);

    expect(notificationCenter.getScheduledTimes()).toEqual([]);
  });
});

describe('permission', () => {
  it('is undetermined before the first request', async () => {
    expect(await createDeviceReminders().getPermission()).toBe(UNDETERMINED);
  });

  it.each([GRANTED, DENIED])('is %s when the prompt returns that status', async status => {
    notificationCenter.setPromptResult(status);

    expect(await createDeviceReminders().requestPermission()).toBe(status);
  });
});

describe('delivery', () => {
  it('calls the tap listener when a notification is tapped', () => {
    const listener = jest.fn();
    createDeviceReminders().addTapListener(listener);

    notificationCenter.tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call a removed tap listener', () => {
    const listener = jest.fn();
    const removeListener = createDeviceReminders().addTapListener(listener);
    removeListener();

    notificationCenter.tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });

  it('shows a banner while the app is in the foreground', async () => {
    createDeviceReminders();

    expect(await notificationCenter.getForegroundBehavior()).toMatchObject({
      shouldShowBanner: true,
    });
  });
});
