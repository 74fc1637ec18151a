import { z } from 'zod';
import {
  newAccountSchema,
  newPasswordSchema,
  passwordSchema,
} from '../accounts';
import { versionSchema } from '../common';

export const profileEditSchema = newAccountSchema
  .pick({ name: true, email: true, phone: true })
  .extend({ version: versionSchema.optional() });
export type ProfileEdit = z.output<typeof profileEditSchema>;

export const passwordProofSchema = z.object({ password: passwordSchema });
export type PasswordProof = z.output<typeof passwordProofSchema>;

export const passwordChangeSchema = passwordProofSchema.extend({
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;
