import { z } from 'zod';

import { emailSchema } from '../schemas/primitives';
import { organisationSchema, userSchema } from '../schemas/user';

export const SIGN_IN_CODE_LENGTH = 6;

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail`,
  );

/** `POST /auth/code` */
export const requestCodeBodySchema = z.object({ email: emailSchema });
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>;

/** `POST /auth/verify` */
export const verifyCodeBodySchema = requestCodeBodySchema.extend({
  code: signInCodeSchema,
});
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const verifyCodeResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;

/** `GET /me` */
export const currentUserSchema = userSchema.extend({
  organisation: organisationSchema,
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

/** `PATCH /me`. It answers like `GET /me`. */
export const updateCurrentUserBodySchema = z.object({
  hasNotificationsEnabled: z.boolean().nullish(),
  timeZone: z.string().max(64).nullish(),
});
export type UpdateCurrentUserBody = z.infer<typeof updateCurrentUserBodySchema>;
