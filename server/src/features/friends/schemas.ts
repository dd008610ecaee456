import { z } from 'zod';

import { LIMITS } from '../../limits.ts';

const contactHashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/)
  .meta({
    id: 'ContactHash',
    description: 'The hexadecimal SHA-256 of a lowercase email address or of an E.164 number.',
  });

export const contactHashesSchema = z.object({
  hashes: z.array(contactHashSchema).min(1).max(LIMITS.contactHashes.maxCount),
});

export const discoverySettingsSchema = z
  .object({ isDiscoverable: z.boolean(), hasPhoneNumber: z.boolean() })
  .meta({ id: 'DiscoverySettings' });
export type DiscoverySettings = z.infer<typeof discoverySettingsSchema>;

export const discoveryChangesSchema = z
  .object({
    isDiscoverable: z.boolean().meta({ description: 'False also removes the phone number.' }),
    phoneHash: contactHashSchema
      .nullable()
      .optional()
      .meta({ description: "The user's own number. Null removes it." }),
  })
  .meta({ id: 'DiscoveryChanges' });
export type DiscoveryChanges = z.infer<typeof discoveryChangesSchema>;
