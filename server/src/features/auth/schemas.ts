import { z } from 'zod';

import { LIMITS } from '../../limits.ts';
import { currentUserSchema } from '../users/schemas.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.email.maxLength)
  .pipe(z.email());

export const credentialsSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(LIMITS.signInCode.length).regex(/^\d+$/),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
