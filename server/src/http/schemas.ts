import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });

export const mediaUrlSchema = z.string().meta({
  id: 'MediaUrl',
  description: 'A path relative to the API address. An image takes `width`: 180, 360, 720 or 1280.',
});
