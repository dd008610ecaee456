import { z } from 'zod';

import { idSchema, mediaUrlSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { localeSchema } from '../../locales.ts';
import { createTextSchema } from '../../text.ts';

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(LIMITS.handle.minLength)
  .max(LIMITS.handle.maxLength)
  .regex(new RegExp(LIMITS.handle.pattern));

/** The `summary` column of the `user_summaries` view. */
export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: mediaUrlSchema.nullable(),
  })
  .meta({ id: 'UserSummary' });

export const currentUserSchema = userSummarySchema
  .extend({
    email: z.string(),
    bio: z.string(),
    city: z.string().nullable(),
    locale: localeSchema,
    role: z.enum(['member', 'staff']),
    isOnboarded: z.boolean(),
    watchedListId: idSchema,
    watchlistId: idSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const userChangesSchema = z
  .object({
    handle: handleSchema,
    displayName: createTextSchema(LIMITS.displayName),
    bio: createTextSchema(LIMITS.bio),
    city: createTextSchema(LIMITS.city)
      .nullable()
      .meta({ description: 'Null or empty removes it.' }),
    avatarImageId: idSchema.nullable().meta({ description: 'An own upload. Null removes it.' }),
    locale: localeSchema,
    isOnboarded: z.boolean(),
  })
  .partial()
  .meta({ id: 'UserChanges' });
export type UserChanges = z.infer<typeof userChangesSchema>;
