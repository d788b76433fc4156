import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Entitlement } from '@/api/generated';
import type { StoreEntitlement } from '@/services/types';
import { isProActive } from '@/utils/entitlement';

import { selectLocalTime } from '../clock/slice';
import { clearUserData, startAccountSession } from '../session/actions';

interface EntitlementState {
  entitlement: Omit<Entitlement, 'userId'>;
  /** The last receipt that this phone's store issued for this account. */
  receipt: string | null;
  /** True from the start of a purchase until the server has its receipt. */
  isReceiptPending: boolean;
}

const initialState: EntitlementState = {
  entitlement: { isPro: false, plan: 'none', expiresAt: null, inTrial: false },
  receipt: null,
  isReceiptPending: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    expectReceipt(state) {
      state.receipt = null;
      state.isReceiptPending = true;
    },
    stopExpectingReceipt(state) {
      state.isReceiptPending = false;
    },
    receiveStoreEntitlement(_state, action: PayloadAction<StoreEntitlement>) {
      const { receipt, ...subscription } = action.payload;
      return { entitlement: { ...subscription, isPro: true }, receipt, isReceiptPending: true };
    },
    discardReceipt: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(startAccountSession, (state, { payload }) => {
        state.isReceiptPending = payload.retainedChanges.isReceiptPending ?? false;
      })
      .addMatcher(api.endpoints.getEntitlement.matchFulfilled, (state, { payload }) => {
        // Until the server has the receipt, its answer predates the purchase.
        if (!state.isReceiptPending || state.receipt === null) {
          state.entitlement = payload;
        }
      })
      .addMatcher(api.endpoints.updateEntitlement.matchFulfilled, (_state, { payload, meta }) => ({
        entitlement: payload,
        receipt: meta.arg.originalArgs.body.receipt,
        isReceiptPending: false,
      })),
  selectors: {
    selectEntitlement: state => state.entitlement,
    selectReceipt: state => state.receipt,
    selectIsReceiptPending: state => state.isReceiptPending,
  },
});

export const { expectReceipt, stopExpectingReceipt, receiveStoreEntitlement, discardReceipt } =
  entitlementSlice.actions;
export const { selectEntitlement, selectReceipt, selectIsReceiptPending } =
  entitlementSlice.selectors;

export const selectIsPro = createSelector([selectEntitlement, selectLocalTime], isProActive);
