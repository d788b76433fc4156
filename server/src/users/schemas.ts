import { uniq } from 'lodash-es';
import { z } from 'zod';

import { countrySchema, timestampSchema, tmdbIdSchema } from '../http/field-schemas.js';

const MAX_SUBSCRIBED_PROVIDER_COUNT = 500;

const preferencesSchema = z.object({
  country: countrySchema,
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected a 24-hour time as HH:MM'),
  subscribedProviderIds: z.array(tmdbIdSchema).max(MAX_SUBSCRIBED_PROVIDER_COUNT).overwrite(uniq),
  maxRuntimeMinutes: z.literal([90, 120, 150]).nullable(),
  maxCertification: z.enum(['PG']).nullable(),
});

export const userUpdateSchema = preferencesSchema.partial();

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable().meta({ description: 'Null for a guest.' }),
    createdAt: timestampSchema,
    pushToken: z.string().nullable(),
    ...preferencesSchema.shape,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
