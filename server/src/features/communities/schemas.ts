import { z } from 'zod';

import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, mediaUrlSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { localeSchema } from '../../locales.ts';
import { createTextSchema } from '../../text.ts';
import { titleSummarySchema } from '../titles/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const roleSchema = z.enum(['owner', 'member']);

export interface MembershipKey {
  communityId: string;
  userId: string;
}

export const communitySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    description: z.string(),
    language: localeSchema,
    coverUrl: mediaUrlSchema.nullable(),
    coverTitles: z.array(titleSummarySchema).meta({
      description: 'Titles from the first posts, whose artwork replaces a missing cover.',
    }),
    memberCount: z.int(),
    previewMembers: z.array(userSummarySchema),
    viewerRole: roleSchema.nullable(),
    isViewerBanned: z.boolean(),
    isHidden: z
      .boolean()
      .meta({ description: 'Hidden by moderation; only its owner sees it, without the cover.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Community' });
export type Community = z.infer<typeof communitySchema>;

export const communityFieldsSchema = z
  .object({
    // Otherwise two names could differ only in whitespace.
    name: createTextSchema(LIMITS.communityName).overwrite((name) => name.replace(/\s+/g, ' ')),
    description: createTextSchema(LIMITS.communityDescription).optional(),
    coverImageId: idSchema.nullish().meta({ description: 'An own upload. Null removes it.' }),
  })
  .meta({ id: 'CommunityFields' });
export type CommunityFields = z.infer<typeof communityFieldsSchema>;

export const communityChangesSchema = communityFieldsSchema
  .partial()
  .meta({ id: 'CommunityChanges' });
export type CommunityChanges = z.infer<typeof communityChangesSchema>;

const communityCursorSchema = z.object({
  relevance: z.int32(),
  memberCount: z.int32(),
  id: idSchema,
});
export type CommunityCursor = z.infer<typeof communityCursorSchema>;

export const communitySearchSchema = createPageQuerySchema(communityCursorSchema).extend({
  query: createTextSchema(LIMITS.searchQuery).default(''),
});
export type CommunitySearch = z.infer<typeof communitySearchSchema>;

export const membershipSchema = z
  .object({
    communityId: idSchema,
    userId: idSchema,
    user: userSummarySchema,
    role: roleSchema,
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;
