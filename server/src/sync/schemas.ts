import { z } from 'zod';

import { timestampSchema, tmdbIdSchema } from '../http/field-schemas.js';

const MAX_CHANGES_PER_REQUEST = 200;

/** The fields that every synced record has. `deletedAt` marks a tombstone. */
export const syncChangeSchema = z.object({
  filmId: tmdbIdSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

const rejectionSchema = z.object({
  filmId: tmdbIdSchema,
  code: z.enum(['film_not_found', 'limit_reached']),
});

export function createSyncRequestSchema<Change>(changeSchema: z.ZodType<Change>) {
  return z.object({
    cursor: z.int().min(0).meta({ description: "The previous response's cursor, or 0 for all." }),
    changes: z.array(changeSchema).max(MAX_CHANGES_PER_REQUEST),
  });
}

export function createSyncResponseSchema<Row>(rowSchema: z.ZodType<Row>) {
  return z.object({
    cursor: z.int(),
    changes: z.array(rowSchema).meta({
      description:
        'A page of the rows after the cursor, and the stored row of each submitted film.',
    }),
    rejections: z.array(rejectionSchema),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  });
}

export type SyncChange = z.infer<typeof syncChangeSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type SyncRequest<Change> = z.infer<ReturnType<typeof createSyncRequestSchema<Change>>>;
export type SyncResponse<Row> = z.infer<ReturnType<typeof createSyncResponseSchema<Row>>>;
