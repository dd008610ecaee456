import { z } from 'zod';

import { timestampSchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export interface BlockKey {
  blockerId: string;
  blockedId: string;
}

export const blockSchema = z
  .object({ user: userSummarySchema, createdAt: timestampSchema })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;
