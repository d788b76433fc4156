import { z } from 'zod';

import { timestampSchema } from '../http/field-schemas.js';

export const entitlementSchema = z
  .object({
    userId: z.uuid(),
    isPro: z.boolean(),
    plan: z.enum(['none', 'monthly', 'annual']),
    expiresAt: timestampSchema.nullable().meta({
      description: 'In the past for a lapsed subscription; null when the user has none.',
    }),
    inTrial: z.boolean(),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptUploadSchema = z.object({
  receipt: z.string().min(1),
  isRefresh: z.boolean().optional().meta({
    description: 'Updates the subscription only if this account already has it.',
  }),
});

export type ReceiptUpload = z.infer<typeof receiptUploadSchema>;
