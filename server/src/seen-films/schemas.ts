import type { z } from 'zod';

import { syncChangeSchema } from '../sync/schemas.js';

// A strict object has the same JSON Schema in requests and responses, so it is one component.
export const seenFilmSchema = syncChangeSchema.strict().meta({ id: 'SeenFilm' });

export type SeenFilm = z.infer<typeof seenFilmSchema>;
