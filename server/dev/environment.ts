import { z } from 'zod';

import { databaseUrlSchema, parseEnvironment, portSchema } from '../src/config.js';

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://postgres:postgres@localhost:5432/'),
  HOST: z.string().optional(),
  PORT: portSchema,
  TMDB_API_TOKEN: z.string().optional(),
  DEV_CATALOG_DIRECTORY: z.string().optional(),
});

export function loadDevEnvironment(): z.infer<typeof environmentSchema> {
  return parseEnvironment(environmentSchema, process.env);
}
