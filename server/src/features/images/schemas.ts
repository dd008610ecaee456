import { z } from 'zod';

import { idSchema, mediaUrlSchema } from '../../http/schemas.ts';

export const uploadedImageSchema = z
  .object({
    id: idSchema,
    mediaUrl: mediaUrlSchema,
    width: z.int(),
    height: z.int(),
    dominantColor: z.string(),
  })
  .meta({ id: 'UploadedImage' });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
