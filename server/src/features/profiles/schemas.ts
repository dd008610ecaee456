import { z } from 'zod';

import { createPageQuerySchema } from '../../http/pagination.ts';
import { idSchema, mediaUrlSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { handleSchema, userSummarySchema } from '../users/schemas.ts';

export const profileSummarySchema = userSummarySchema
  .extend({ bio: z.string(), followsViewer: z.boolean() })
  .meta({ id: 'ProfileSummary' });
export type ProfileSummary = z.infer<typeof profileSummarySchema>;

export const profileSchema = profileSummarySchema
  .extend({
    city: z.string().nullable(),
    artworkUrl: mediaUrlSchema.nullable().meta({
      description: 'The poster of the latest review, or else of the first title in `watchedList`.',
    }),
    watchedList: z
      .object({ id: idSchema, itemCount: z.int() })
      .nullable()
      .meta({ description: 'Null if the viewer may not open the list.' }),
    reviewCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const suggestedProfileSchema = profileSummarySchema
  .extend({
    mutualCount: z.int().meta({ description: "How many of the viewer's followees follow them." }),
  })
  .meta({ id: 'SuggestedProfile' });
export type SuggestedProfile = z.infer<typeof suggestedProfileSchema>;

export const profileSearchSchema = createPageQuerySchema(
  z.object({ rank: z.int32(), handle: handleSchema }),
).extend({
  query: createTextSchema(LIMITS.searchQuery).default(''),
});
export type ProfileSearch = z.infer<typeof profileSearchSchema>;
