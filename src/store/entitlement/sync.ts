import { UNOBSERVED_MUTATION, UNOBSERVED_QUERY } from '@/api/baseApi';
import { isPermanentError } from '@/api/errors';
import { api } from '@/api/generated';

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

const uploadReceipt =
  (receipt: string): AsyncAppThunk =>
  async dispatch => {
    try {
      const request = { body: { receipt } };
      await dispatch(updateEntitlement.initiate(request, UNOBSERVED_MUTATION)).unwrap();
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      dispatch(discardReceipt());
      dispatch(showSnackbar("Couldn't confirm your subscription. Try Restore under Get Pro."));
    }
  };

export const pushReceipt =
  (): AsyncAppThunk =>
  async (dispatch, getState, { services }) => {
    if (!selectIsReceiptPending(getState())) {
      return;
    }
    const receipt = selectReceipt(getState()) ?? (await services.billing.getEntitlement())?.receipt;
    if (receipt !== undefined) {
      await dispatch(uploadReceipt(receipt));
    } else if (selectReceipt(getState()) === null) {
      // Read again, because a purchase can complete while the store is being asked.
      dispatch(stopExpectingReceipt());
    }
  };

/** Reads the server's entitlement, and has it verified again when the store disagrees. */
export const pullEntitlement =
  (): AsyncAppThunk =>
  async (dispatch, getState, { services }) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const { isPro, expiresAt } = await dispatch(
      getEntitlement.initiate(undefined, UNOBSERVED_QUERY),
    ).unwrap();
    // On a shared phone the store's subscription can be another account's. Only Restore moves it.
    if (expiresAt === null) {
      return;
    }

    const storeEntitlement = await services.billing.getEntitlement();
    const lastReceipt = selectReceipt(getState());
    if (storeEntitlement && Date.parse(storeEntitlement.expiresAt) !== Date.parse(expiresAt)) {
      // The subscription renewed or changed plan.
      await dispatch(uploadReceipt(storeEntitlement.receipt));
    } else if (!storeEntitlement && isPro && lastReceipt !== null) {
      // The store withdrew the subscription, for example after a refund.
      await dispatch(uploadReceipt(lastReceipt));
    }
  };
