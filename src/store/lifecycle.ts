import { createAction } from '@reduxjs/toolkit';

/** Dispatched on launch, and each time the app returns to the foreground. */
export const activateApp = createAction('lifecycle/activateApp');
