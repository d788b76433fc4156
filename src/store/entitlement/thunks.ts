import type { Plan } from '@/services/types';

import type { AsyncAppThunk } from '../types';
import { expectReceipt, receiveStoreEntitlement, stopExpectingReceipt } from './slice';

export type StoreOutcome =
  'subscribed' | 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

export const purchasePlan =
  (plan: Plan): AsyncAppThunk<StoreOutcome> =>
  (dispatch, _getState, { services, flushStorage, syncMutex }) =>
    // The payment sheet causes resumes, whose sync would find no receipt yet and stop expecting one.
    syncMutex.runExclusive(async () => {
      // Stored first: if the app is killed during payment, the next launch asks the store.
      dispatch(expectReceipt());
      await flushStorage();

      const result = await services.billing.purchase(plan).catch(() => null);
      if (result?.status !== 'purchased') {
        dispatch(stopExpectingReceipt());
        return result ? 'cancelled' : 'purchaseFailed';
      }
      dispatch(receiveStoreEntitlement(result.entitlement));
      return 'subscribed';
    });

export const restorePurchase =
  (): AsyncAppThunk<StoreOutcome> =>
  async (dispatch, _getState, { services }) => {
    try {
      const storeEntitlement = await services.billing.restore();
      if (!storeEntitlement) {
        return 'nothingToRestore';
      }
      dispatch(receiveStoreEntitlement(storeEntitlement));
      return 'subscribed';
    } catch {
      return 'restoreFailed';
    }
  };
