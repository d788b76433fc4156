import type { PurchaseResult } from '@/services/types';
import type { AppStore } from '@/store/createAppStore';
import { selectIsPro } from '@/store/entitlement/slice';
import { purchasePlan } from '@/store/entitlement/thunks';
import { signOutAccount } from '@/store/session/thunks';
import { selectSnackbarMessage } from '@/store/snackbar/slice';
import { selectHasUnsyncedChanges } from '@/store/sync/selectors';
import {
  clearFaults,
  continueAsGuest,
  createStoreEntitlement,
  EMAIL,
  failRequests,
  flushPendingWork,
  getServerData,
  killApp,
  launchAccountStore,
  launchStore,
  restartStore,
  resumeStore,
  services,
  signIn,
} from '@/testing';

let store: AppStore;

beforeEach(async () => {
  store = await launchAccountStore();
});

/** Opens the payment sheet. The returned function completes the payment. */
async function startPurchase(): Promise<() => Promise<void>> {
  let resolvePurchase: (result: PurchaseResult) => void;
  services.billing.purchase.mockReturnValue(new Promise(resolve => (resolvePurchase = resolve)));
  void store.dispatch(purchasePlan('monthly'));
  await flushPendingWork();
  return () => {
    resolvePurchase({ status: 'purchased', entitlement: createStoreEntitlement() });
    return flushPendingWork();
  };
}

it('keeps Pro on while the upload of its receipt fails', async () => {
  failRequests('updateEntitlement', 'database_unavailable');
  await store.dispatch(purchasePlan('monthly'));

  await resumeStore(store);

  expect(selectIsPro(store.getState())).toBe(true);
});

it('uploads a receipt again after a failure and a restart', async () => {
  failRequests('updateEntitlement', 'database_unavailable');
  await store.dispatch(purchasePlan('monthly'));
  await killApp();

  clearFaults();
  await launchStore();

  expect(getServerData(EMAIL).subscription?.plan).toBe('monthly');
});

it('uploads a purchase that completed after the app was killed', async () => {
  await startPurchase();
  await resumeStore(store);
  await killApp();
  services.billing.getEntitlement.mockResolvedValue(createStoreEntitlement());

  await launchStore();

  expect(getServerData(EMAIL).subscription?.plan).toBe('monthly');
});

it('stops expecting a purchase that was abandoned when the app was killed', async () => {
  await startPurchase();

  const restartedStore = await restartStore();

  expect(selectHasUnsyncedChanges(restartedStore.getState())).toBe(false);
});

it('turns Pro off when the server refuses the receipt, and says so', async () => {
  failRequests('updateEntitlement', 'invalid_receipt');

  await store.dispatch(purchasePlan('monthly'));
  await flushPendingWork();

  expect(selectIsPro(store.getState())).toBe(false);
  expect(selectSnackbarMessage(store.getState())).toMatch("Couldn't confirm your subscription");
});

it('leaves nothing to sync after a cancelled purchase', async () => {
  services.billing.purchase.mockResolvedValue({ status: 'cancelled' });

  await store.dispatch(purchasePlan('monthly'));

  expect(selectHasUnsyncedChanges(store.getState())).toBe(false);
});

describe('a purchase whose account is signed out during payment', () => {
  beforeEach(async () => {
    const completePayment = await startPurchase();
    await store.dispatch(signOutAccount());
    await completePayment();
    services.billing.getEntitlement.mockResolvedValue(createStoreEntitlement());
  });

  it('gives the next guest no Pro', async () => {
    await continueAsGuest(store);

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it("is uploaded at the buyer's next sign-in", async () => {
    await signIn(store);

    expect(getServerData(EMAIL).subscription?.plan).toBe('monthly');
  });
});

it('does not move a subscription to the next account on the phone', async () => {
  await store.dispatch(purchasePlan('monthly'));
  await flushPendingWork();
  await store.dispatch(signOutAccount());

  await signIn(store, 'bob@example.com');

  expect(selectIsPro(store.getState())).toBe(false);
  expect(getServerData('bob@example.com').subscription).toBeNull();
});
