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
export type ProfileFields = z.output<typeof profileFieldsSchema>;

export const profileEditSchema = changesOf(profileFieldsSchema).extend({
  version: versionSchema.optional(),
});
export type ProfileEdit = z.output<typeof profileEditSchema>;

export const passwordProofSchema = z.object({ password: passwordSchema });
export type PasswordProof = z.output<typeof passwordProofSchema>;

export const passwordChangeSchema = passwordProofSchema.extend({
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;
