import { z } from 'zod';
import {
  newAccountSchema,
  newPasswordSchema,
  passwordSchema,
} from '../accounts';
import { versionSchema } from '../common';
import { changesOf } from '../common/records';

export const profileFieldsSchema = newAccountSchema.pick({
  name: true,
  email: true,
  phone: true,
});

export const profileEditSchema = changesOf(profileFieldsSchema).extend({
  version: versionSchema.optional(),
  /** Needed only when `email` changes. */
  password: passwordSchema.optional(),
});
export type ProfileEdit = z.output<typeof profileEditSchema>;

export const passwordProofSchema = z.object({ password: passwordSchema });
export type PasswordProof = z.output<typeof passwordProofSchema>;

export const passwordChangeSchema = passwordProofSchema
  .extend({
    newPassword: newPasswordSchema,
  })
  .refine(({ password, newPassword }) => password !== newPassword, {
    path: ['newPassword'],
    error: 'passwordUnchanged',
  });
export type PasswordChange = z.output<typeof passwordChangeSchema>;
