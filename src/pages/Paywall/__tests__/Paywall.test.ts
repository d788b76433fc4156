import { screen } from '@testing-library/react-native';

import {
  advanceFrame,
  advanceTime,
  createStoreEntitlement,
  EMAIL,
  getServerData,
  goOffline,
  launchAccountStore,
  launchGuestStore,
  services,
} from '@/testing';
import {
  getButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  submitSignInForms,
} from '@/testing/screens';

async function openPaywall(): Promise<void> {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Get Pro/);
}

it('has a guest sign in first, and then returns', async () => {
  await launchGuestStore();
  await openPaywall();

  await pressButton('Sign in to subscribe');
  await submitSignInForms();

  expect(getButton('Start free trial')).toBeOnTheScreen();
  expect(services.billing.purchase).not.toHaveBeenCalled();
});

describe('with products', () => {
  beforeEach(async () => {
    await launchAccountStore();
    await openPaywall();
  });

  it("shows both plans with the store's prices and trial", () => {
    expect(
      screen.getByRole('radio', { name: /^Annual, \$19\.99 a year\. 7 days free/ }),
    ).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Monthly, \$2\.99 a month/ })).not.toBeChecked();
  });

  it('shows the disclosures that the stores require', () => {
    expect(
      screen.getByText(/7 days, then renews automatically at \$19\.99 a year\. Cancel any time/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Terms' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Privacy' })).toBeOnTheScreen();
  });

  it('closes without a purchase', async () => {
    await pressButton('Close');

    expect(getButton(/^Get Pro/)).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe');

    expect(screen.getByText('Pro · monthly')).toBeOnTheScreen();
  });

  it('starts a trial', async () => {
    await pressButton('Start free trial');

    expect(screen.getByText('Free trial, renews 8 February')).toBeOnTheScreen();
  });

  it('reports a cancelled purchase', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Start free trial');

    expect(screen.getByText("Purchase cancelled. You weren't charged.")).toBeOnTheScreen();
  });

  it('reports a failed purchase', async () => {
    services.billing.purchase.mockRejectedValue(new Error('Payment declined'));

    await pressButton('Start free trial');

    expect(screen.getByText(/The purchase didn't go through/)).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    services.billing.restore.mockResolvedValue(createStoreEntitlement({ plan: 'annual' }));

    await pressButton('Restore');

    expect(screen.getByText('Pro · annual')).toBeOnTheScreen();
    expect(getServerData(EMAIL).subscription?.plan).toBe('annual');
  });

  it('says when there is nothing to restore', async () => {
    await pressButton('Restore');

    expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  it('says when Restore cannot reach the store', async () => {
    await goOffline();

    await pressButton('Restore');

    expect(screen.getByText(/Couldn't reach the store/)).toBeOnTheScreen();
  });
});

describe('without products', () => {
  beforeEach(() => launchAccountStore());

  it('says that subscriptions are unavailable when the store has none', async () => {
    services.billing.getProducts.mockResolvedValue([]);

    await openPaywall();

    expect(screen.getByText(/Subscriptions aren't available/)).toBeOnTheScreen();
  });

  it('turns its skeleton into "You\'re offline" after 10 seconds', async () => {
    services.billing.getProducts.mockReturnValue(new Promise(() => undefined));
    await openPaywall();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(10_000);
    await advanceFrame();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('loads the plans on Retry', async () => {
    services.billing.getProducts.mockRejectedValueOnce(new Error('Store unreachable'));
    await openPaywall();

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});
