import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderPermission } from '@/services/types';

import { clearUserData } from '../session/actions';

/** A feature that the app suggests on one night only. */
export type OfferName = 'reminder' | 'services';

interface DeviceState {
  reminderPermission: ReminderPermission;
  offers: Partial<Record<OfferName, { dateKey: string; isDismissed: boolean }>>;
}

const initialState: DeviceState = { reminderPermission: 'undetermined', offers: {} };

/** State that belongs to this phone and is never synced. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setReminderPermission(state, action: PayloadAction<ReminderPermission>) {
      state.reminderPermission = action.payload;
    },
    recordOffer(state, { payload }: PayloadAction<{ name: OfferName; dateKey: string }>) {
      state.offers[payload.name] ??= { dateKey: payload.dateKey, isDismissed: false };
    },
    dismissOffer(state, { payload }: PayloadAction<{ name: OfferName; dateKey: string }>) {
      state.offers[payload.name] = { dateKey: payload.dateKey, isDismissed: true };
    },
  },
  extraReducers: builder =>
    builder.addCase(clearUserData, state => {
      state.offers = {};
    }),
  selectors: {
    selectReminderPermission: state => state.reminderPermission,
    selectIsOfferOpen(state, name: OfferName, dateKey: string) {
      const offer = state.offers[name];
      return !offer || (offer.dateKey === dateKey && !offer.isDismissed);
    },
  },
});

export const { setReminderPermission, recordOffer, dismissOffer } = deviceSlice.actions;
export const { selectReminderPermission, selectIsOfferOpen } = deviceSlice.selectors;
