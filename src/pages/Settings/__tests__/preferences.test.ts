import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { goOffline, resumeApp, services } from '@/testing';
import {
  enterText,
  getButton,
  getFilmTitles,
  openSheet,
  openTab,
  pressButton,
  pressControl,
  renderGuestApp,
} from '@/testing/screens';

const BLOCKED_NOTICE = /allow notifications for Duskpick in your phone's settings/;

const getReminderSwitch = () => screen.getByRole('switch', { name: 'Nightly reminder' });
const toggleReminder = () => pressControl('switch', 'Nightly reminder');

beforeEach(async () => {
  await renderGuestApp();
  await openTab('Settings');
});

describe('film preferences', () => {
  it('makes provider lists follow the country', async () => {
    await pressButton('Country, United States');
    await enterText('Search countries', 'New Zealand');
    await pressControl('radio', 'New Zealand');

    await openTab('Tonight');
    await pressButton('Fargo');

    expect(screen.getByText('Not streaming in your country right now.')).toBeOnTheScreen();
  });

  it('reloads tonight\'s set for "Longest film"', async () => {
    await openSheet('Longest film, Any');
    await pressControl('radio', '120 minutes');

    await openTab('Tonight');

    expect(getFilmTitles()).toEqual(['Fargo', 'Alien', 'Babe', 'Coco']);
  });

  it('reloads tonight\'s set for "Family-friendly only"', async () => {
    await pressControl('switch', 'Family-friendly only');

    await openTab('Tonight');

    expect(getFilmTitles()).toEqual(['Jaws', 'Babe', 'Coco', 'Shrek']);
  });

  it('says on Tonight that a filter changed offline applies later', async () => {
    await goOffline();
    await pressControl('switch', 'Family-friendly only');

    await openTab('Tonight');

    expect(screen.getByText(/Your new settings apply once/)).toBeOnTheScreen();
  });
});

describe('the nightly reminder', () => {
  it('is scheduled for 19:00 by default', async () => {
    await toggleReminder();

    expect(getReminderSwitch()).toBeChecked();
    expect(services.reminders.firstOccurrence).toBe('2027-01-08T19:00-05:00');
  });

  it('moves to the chosen time', async () => {
    await toggleReminder();

    await pressButton('Time, 19:00');
    await enterText('Time picker', '20:30');

    expect(getButton('Time, 20:30')).toBeOnTheScreen();
    expect(services.reminders.firstOccurrence).toBe('2027-01-08T20:30-05:00');
  });

  it('is cancelled when switched off', async () => {
    await toggleReminder();

    await toggleReminder();

    expect(services.reminders.firstOccurrence).toBeNull();
  });

  it('stays off with an explanation when the permission is denied', async () => {
    services.reminders.permission = 'denied';

    await toggleReminder();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(BLOCKED_NOTICE)).toBeOnTheScreen();
  });

  it('turns off with an explanation when the permission is revoked', async () => {
    await toggleReminder();

    services.reminders.permission = 'denied';
    await resumeApp();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(BLOCKED_NOTICE)).toBeOnTheScreen();
  });

  it('links to system settings after a denial', async () => {
    services.reminders.permission = 'denied';
    await toggleReminder();

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
