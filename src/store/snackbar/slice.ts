import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData, startAccountSession } from '../session/actions';

interface SnackbarState {
  message: string | null;
}

const initialState: SnackbarState = { message: null };

/** A message that concerns no single screen, such as an expired session. */
export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    showSnackbar: (_state, action: PayloadAction<string>) => ({ message: action.payload }),
    dismissSnackbar: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(clearUserData, startAccountSession), () => initialState),
  selectors: {
    selectSnackbarMessage: state => state.message,
  },
});

export const { showSnackbar, dismissSnackbar } = snackbarSlice.actions;
export const { selectSnackbarMessage } = snackbarSlice.selectors;
