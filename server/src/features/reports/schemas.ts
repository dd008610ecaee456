import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { contentTypeSchema } from '../contents/schemas.ts';

export const targetTypeSchema = z
  .enum([...contentTypeSchema.options, 'profile', 'community'])
  .meta({ id: 'ReportTargetType' });
export type TargetType = z.infer<typeof targetTypeSchema>;

export const reasonSchema = z
  .enum(['spam', 'spoiler', 'abuse', 'other'])
  .meta({ id: 'ReportReason' });

export const targetKeySchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type TargetKey = z.infer<typeof targetKeySchema>;

export const newReportSchema = targetKeySchema
  .extend({ reason: reasonSchema })
  .meta({ id: 'NewReport' });
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = newReportSchema
  .extend({ id: idSchema, reporterId: idSchema, status: z.enum(['open', 'actioned', 'dismissed']) })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;
