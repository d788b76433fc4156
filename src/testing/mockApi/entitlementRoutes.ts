import type { Entitlement } from '@/api/generated';

import { getServerTime } from '../clock';
import type { UserData } from './database';
import { createErrorResponse, defineRoute } from './route';

export function getEntitlement({ user, subscription }: UserData): Entitlement {
  if (subscription && subscription.expiresAt > getServerTime()) {
    return { ...subscription, userId: user.id, isPro: true };
  }
  const expiresAt = subscription?.expiresAt ?? null;
  return { userId: user.id, isPro: false, plan: 'none', expiresAt, inTrial: false };
}

export const entitlementRoutes = [
  defineRoute('getEntitlement', 'get', '/v1/entitlement', getEntitlement),

  defineRoute('updateEntitlement', 'put', '/v1/entitlement', (userData, { body }) => {
    if (userData.user.email === null) {
      return createErrorResponse('account_required');
    }
    userData.subscription = JSON.parse(body.receipt);
    return getEntitlement(userData);
  }),
];
