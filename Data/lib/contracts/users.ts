import { z } from 'zod';

import { emailSchema } from '../schemas/primitives';
import { roleSchema } from '../schemas/user';

/** `PATCH /users/:id` */
export const updateUserBodySchema = z.object({ role: roleSchema });
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;

/** `POST /users` */
export const createUserBodySchema = updateUserBodySchema.extend({
  email: emailSchema,
});
export type CreateUserBody = z.infer<typeof createUserBodySchema>;
