import { z } from 'zod';

import type { ReceiptVerifier, Subscription } from '../src/entitlements/receipt-verifier.js';
import { timestampSchema } from '../src/http/field-schemas.js';

const RECEIPT_PREFIX = 'sandbox:';

const subscriptionSchema = z.object({
  subscriptionId: z.string().regex(/^[\x20-\x7e]{1,200}$/),
  plan: z.enum(['monthly', 'annual']),
  expiresAt: timestampSchema,
  inTrial: z.boolean(),
});

/** Accepts the receipts of the app's fake store: `sandbox:` followed by a Subscription as JSON. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: receipt => Promise.resolve(parseFakeReceipt(receipt)),
};

export function createFakeReceipt(subscription: Subscription): string {
  return RECEIPT_PREFIX + JSON.stringify(subscription);
}

function parseFakeReceipt(receipt: string): Subscription | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) {
    return null;
  }
  try {
    return subscriptionSchema.parse(JSON.parse(receipt.slice(RECEIPT_PREFIX.length)));
  } catch {
    return null;
  }
}
