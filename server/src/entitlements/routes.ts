import { defineRoute } from '../http/route.js';
import { entitlementSchema, receiptUploadSchema } from './schemas.js';
import { getEntitlement, redeemReceipt } from './service.js';

export const entitlementRoutes = [
  defineRoute({
    operationId: 'getEntitlement',
    summary: "Get the user's entitlement",
    method: 'get',
    path: '/v1/entitlement',
    request: {},
    response: entitlementSchema,
    handler: ({ user }, dependencies) => getEntitlement(dependencies, user.id),
  }),
  defineRoute({
    operationId: 'updateEntitlement',
    summary: 'Verify a store receipt and assign its subscription to this account',
    method: 'put',
    path: '/v1/entitlement',
    request: { body: receiptUploadSchema },
    response: entitlementSchema,
    errorCodes: ['invalid_receipt', 'account_required'],
    handler: ({ user, body }, dependencies) => redeemReceipt(dependencies, user, body),
  }),
];
