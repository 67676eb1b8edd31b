import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const organisationSchema = z.object({ id: idSchema, name: z.string() });
export type Organisation = z.infer<typeof organisationSchema>;

export const roleSchema = z.enum(['driver', 'manager']);
export type Role = z.infer<typeof roleSchema>;

/** A user can have several phones, so push tokens belong to `PushDevice`. */
export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  role: roleSchema,
  /** Applies to all of the user's phones, and to e-mail. */
  hasNotificationsEnabled: z.boolean(),
  /** The IANA zone in which e-mails state times. */
  timeZone: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
