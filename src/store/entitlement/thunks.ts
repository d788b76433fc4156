import type { Plan, StoreEntitlement } from '@/services/types';

import { selectUserId } from '../session/slice';
import type { AppThunk, AsyncAppThunk } from '../types';
import { expectReceipt, receiveStoreEntitlement, stopExpectingReceipt } from './slice';

export type BillingOutcome =
  'subscribed' | 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

/** Does nothing if `userId` was signed out while the store was answering. */
const applyStoreEntitlement =
  (userId: string | null, storeEntitlement: StoreEntitlement): AppThunk =>
  (dispatch, getState) => {
    if (selectUserId(getState()) === userId) {
      dispatch(receiveStoreEntitlement(storeEntitlement));
    }
  };

export const purchasePlan =
  (plan: Plan): AsyncAppThunk<BillingOutcome> =>
  (dispatch, getState, { services, flushStorage, purchaseMutex }) =>
    purchaseMutex.runExclusive(async () => {
      const userId = selectUserId(getState());
      // Stored first: if the app is killed during payment, the next launch asks the store.
      dispatch(expectReceipt());
      await flushStorage();

      const result = await services.billing.purchase(plan).catch(() => null);
      if (result?.status !== 'purchased') {
        dispatch(stopExpectingReceipt());
        return result ? 'cancelled' : 'purchaseFailed';
      }
      dispatch(applyStoreEntitlement(userId, result.entitlement));
      return 'subscribed';
    });

export const restorePurchase =
  (): AsyncAppThunk<BillingOutcome> =>
  async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    try {
      const storeEntitlement = await services.billing.restore();
      if (!storeEntitlement) {
        return 'nothingToRestore';
      }
      dispatch(applyStoreEntitlement(userId, storeEntitlement));
      return 'subscribed';
    } catch {
      return 'restoreFailed';
    }
  };
