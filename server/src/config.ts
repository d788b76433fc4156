import { pickBy } from 'lodash-es';
import { z } from 'zod';

export const portSchema = z.coerce.number().int().min(0).max(65535).default(3000);
export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().optional(),
  PORT: portSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  TMDB_API_TOKEN: z.string(),
  TMDB_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SIGN_IN_SECRET: z.string().min(32),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Config = z.infer<typeof configSchema>;

/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** An empty variable counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(pickBy(environment));
  if (!result.success) {
    throw new StartupError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}
