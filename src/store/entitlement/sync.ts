import pTimeout from 'p-timeout';

import { UNOBSERVED_MUTATION, UNOBSERVED_QUERY } from '@/api/baseApi';
import { rethrowUnlessPermanent } from '@/api/errors';
import { api, type UpdateEntitlementApiArg } from '@/api/generated';
import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { StoreEntitlement } from '@/services/types';

import { selectIsSignedIn } from '../session/slice';
import { showSnackbar } from '../snackbar/slice';
import type { AsyncAppThunk } from '../types';
import {
  discardReceipt,
  selectIsReceiptPending,
  selectReceipt,
  stopExpectingReceipt,
} from './slice';

const { getEntitlement, updateEntitlement } = api.endpoints;

/** Times out, because a store that never answers would hold `syncMutex` and stop all syncing. */
const getStoreEntitlement =
  (): AsyncAppThunk<StoreEntitlement | null> =>
  (_dispatch, _getState, { services }) =>
    pTimeout(services.billing.getEntitlement(), { milliseconds: REQUEST_TIMEOUT_MS });

const uploadReceipt =
  (body: UpdateEntitlementApiArg['body']): AsyncAppThunk =>
  async dispatch => {
    try {
      await dispatch(updateEntitlement.initiate({ body }, UNOBSERVED_MUTATION)).unwrap();
    } catch (error) {
      rethrowUnlessPermanent(error);
      dispatch(discardReceipt());
      dispatch(showSnackbar("Couldn't confirm your subscription. Try Restore under Get Pro."));
    }
  };

export const pushReceipt =
  (): AsyncAppThunk =>
  async (dispatch, getState, { purchaseMutex }) => {
    // The payment sheet causes resumes, whose sync would find no receipt yet and stop expecting one.
    if (!selectIsReceiptPending(getState()) || purchaseMutex.isLocked()) {
      return;
    }
    const receipt = selectReceipt(getState()) ?? (await dispatch(getStoreEntitlement()))?.receipt;
    if (receipt !== undefined) {
      await dispatch(uploadReceipt({ receipt }));
    } else if (selectReceipt(getState()) === null && !purchaseMutex.isLocked()) {
      // Checked again, because a purchase can start or complete while the store is being asked.
      dispatch(stopExpectingReceipt());
    }
  };

/**
 * Reads the server's entitlement, and has it verified again when the store disagrees. On a shared
 * phone the store's subscription can be another account's, which `isRefresh` leaves with its owner.
 */
export const pullEntitlement = (): AsyncAppThunk => async (dispatch, getState) => {
  if (!selectIsSignedIn(getState())) {
    return;
  }
  const { isPro, expiresAt } = await dispatch(
    getEntitlement.initiate(undefined, UNOBSERVED_QUERY),
  ).unwrap();
  if (expiresAt === null) {
    return;
  }

  const storeEntitlement = await dispatch(getStoreEntitlement());
  const lastReceipt = selectReceipt(getState());
  if (storeEntitlement && Date.parse(storeEntitlement.expiresAt) !== Date.parse(expiresAt)) {
    // The subscription renewed or changed plan.
    await dispatch(uploadReceipt({ receipt: storeEntitlement.receipt, isRefresh: true }));
  } else if (!storeEntitlement && isPro && lastReceipt !== null) {
    // The store withdrew the subscription, for example after a refund.
    await dispatch(uploadReceipt({ receipt: lastReceipt, isRefresh: true }));
  }
};
