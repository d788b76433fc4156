import { z } from 'zod';

import { filmSummarySchema } from '../films/schemas.js';
import { timestampSchema } from '../http/field-schemas.js';
import { syncChangeSchema } from '../sync/schemas.js';

export const savedFilmChangeSchema = syncChangeSchema
  .extend({
    source: z.enum(['winner', 'mood', 'detail']),
    savedAt: timestampSchema,
    watched: z.boolean(),
  })
  .meta({ id: 'SavedFilmChange' });

export const savedFilmSchema = savedFilmChangeSchema
  .extend({ id: z.uuid(), userId: z.uuid(), film: filmSummarySchema })
  .meta({ id: 'SavedFilm' });

export type SavedFilmChange = z.infer<typeof savedFilmChangeSchema>;
export type SavedFilm = z.infer<typeof savedFilmSchema>;
