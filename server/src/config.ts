import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/** The environment variables that operator commands need. */
export const commandConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  MEDIA_DIRECTORY: z.string().min(1).default('.media'),
});

export const serverConfigSchema = commandConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).default(4000),
  SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** Parses the environment, or throws an error that names each missing or invalid variable. */
export function readConfig<Config>(schema: z.ZodType<Config>, environment = process.env): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
