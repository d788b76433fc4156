import * as Notifications from 'expo-notifications';
import { DateTime } from 'luxon';

import { createDeviceReminders } from '../deviceReminders';
import { mockNotificationCenter } from './mockNotificationCenter';

jest.mock('expo-notifications');

const api = jest.mocked(Notifications);

beforeEach(() => {
  mockNotificationCenter();
});

it('creates the channel before it requests permission', async () => {
  await createDeviceReminders().requestPermission();

  const [channelCallIndex] = api.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallIndex = 0] = api.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(requestCallIndex);
});

it('schedules reminders on the channel that it created', async () => {
  await createDeviceReminders().schedule(DateTime.now().plus({ hours: 1 }));

  expect(api.setNotificationChannelAsync.mock.lastCall?.[0]).toBe('nightly-reminder');
  expect(api.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
    type: 'date',
    channelId: 'nightly-reminder',
  });
});

it('reports a blocked channel as a denied permission', async () => {
  const reminders = createDeviceReminders();
  await reminders.requestPermission();

  api.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel);

  expect(await reminders.getPermission()).toBe('denied');
});
