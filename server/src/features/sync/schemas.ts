import { z } from 'zod';

const MAX_HEADER_LENGTH = 100;

export const editHeadersSchema = z
  .object({
    'idempotency-key': z.string().min(1).max(MAX_HEADER_LENGTH).meta({
      description: 'A repeated key changes nothing and returns the current state.',
    }),
    'client-id': z.string().min(1).max(MAX_HEADER_LENGTH).meta({
      description: 'Identifies the installation, whose edits apply in the order they arrive.',
    }),
    'edit-age-ms': z.coerce.number().meta({
      description: 'Milliseconds between making the edit and sending this request.',
    }),
  })
  .partial();
export type EditHeaders = z.infer<typeof editHeadersSchema>;

/** Who made an edit, and when by the database's clock. */
export interface Edit {
  userId: string;
  editedAt: string;
}
