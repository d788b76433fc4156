import { createSelector } from '@reduxjs/toolkit';

import { selectLocalTime } from '../clock/slice';
import { selectIsPro } from '../entitlement/slice';
import { selectIsSignedIn } from '../session/slice';
import { selectSearchQuota } from './slice';

export type SearchAccess =
  { kind: 'guest' | 'unlimited' | 'available' } | { kind: 'exhausted'; resetsAt: string };

export const selectSearchAccess = createSelector(
  [selectIsSignedIn, selectIsPro, selectSearchQuota, selectLocalTime],
  (isSignedIn, isPro, quota, localTime): SearchAccess => {
    if (!isSignedIn) {
      return { kind: 'guest' };
    }
    if (isPro) {
      return { kind: 'unlimited' };
    }
    const resetsAt = quota?.remainingSearchCount === 0 ? quota.resetsAt : null;
    return resetsAt !== null && Date.parse(resetsAt) > localTime.toMillis()
      ? { kind: 'exhausted', resetsAt }
      : { kind: 'available' };
  },
);
