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
  CONTACT_EMAIL: z.email(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export const apnsConfigSchema = z.object({
  APNS_KEY_FILE: z.string().min(1),
  APNS_KEY_ID: z.string().min(1),
  APNS_TEAM_ID: z.string().min(1),
  APNS_TOPIC: z.string().min(1),
  APNS_URL: z.url({ protocol: /^https?$/ }).default('https://api.push.apple.com'),
});

export const fcmConfigSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: z.string().min(1),
  FCM_URL: z.url({ protocol: /^https?$/ }).default('https://fcm.googleapis.com'),
});

/** Parses the environment, or throws an error that names each missing or invalid variable. */
export function readConfig<Config>(schema: z.ZodType<Config>, environment = process.env): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
