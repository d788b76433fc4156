import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import {
  countRequests,
  EMAIL,
  goOffline,
  launchAccountStore,
  launchGuestStore,
  launchProStore,
  resumeApp,
  setLocalTime,
} from '@/testing';
import {
  getButton,
  getHeading,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  submitSignInForms,
} from '@/testing/screens';

const MANAGE_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

async function openSettings(): Promise<void> {
  await renderApp();
  await openTab('Settings');
}

describe('a guest', () => {
  beforeEach(async () => {
    await launchGuestStore();
    await openSettings();
  });

  it('returns to Settings after signing in, and sees the address', async () => {
    await pressButton(/^Sign in/);
    await submitSignInForms();

    expect(getHeading('Settings')).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('can delete their data', async () => {
    await pressButton('Delete my data');
    await pressButton('Delete');

    expect(countRequests('deleteUser')).toBe(1);
    expect(getButton('Continue as guest')).toBeOnTheScreen();
  });
});

describe('an account', () => {
  beforeEach(async () => {
    await launchAccountStore();
    await openSettings();
  });

  it('signs out to Welcome', async () => {
    await pressButton('Sign out');

    expect(getButton('Continue as guest')).toBeOnTheScreen();
  });

  it('is asked before signing out with unsynced changes', async () => {
    await goOffline();
    await pressControl('switch', 'Family-friendly only');

    await pressButton('Sign out');

    expect(screen.getByText("Some changes haven't synced")).toBeOnTheScreen();
  });

  it('signs out with unsynced changes after confirming', async () => {
    await goOffline();
    await pressControl('switch', 'Family-friendly only');
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(getButton('Continue as guest')).toBeOnTheScreen();
  });

  it('is not deleted when the confirmation is cancelled', async () => {
    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(countRequests('deleteUser')).toBe(0);
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('returns to Welcome after its deletion', async () => {
    await pressButton('Delete account');
    await pressButton('Delete');

    expect(getButton('Continue as guest')).toBeOnTheScreen();
  });

  it('is told when the deletion fails', async () => {
    await goOffline();

    await pressButton('Delete account');
    await pressButton('Delete');

    expect(screen.getByText(/nothing on this phone was deleted/)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  beforeEach(async () => {
    await launchProStore();
    await openSettings();
  });

  it('sees the plan and the renewal date', () => {
    expect(screen.getByText('Pro · monthly')).toBeOnTheScreen();
    expect(screen.getByText('Renews 8 February')).toBeOnTheScreen();
  });

  it('is asked to connect during the offline grace period', async () => {
    await goOffline();
    setLocalTime('2027-02-09T18:00');

    await resumeApp();

    expect(screen.getByText('Connect to confirm your renewal')).toBeOnTheScreen();
  });

  it("manages the plan in the platform's store", async () => {
    await pressButton('Manage');

    expect(Linking.openURL).toHaveBeenCalledWith(MANAGE_URL);
  });

  it('is warned before a deletion that billing continues', async () => {
    await pressButton('Delete account');

    expect(screen.getByText(/Billing for Pro continues/)).toBeOnTheScreen();
    expect(getButton('Manage subscription')).toBeOnTheScreen();
  });
});
