import { z } from 'zod';
import {
  emailSchema,
  personNameSchema,
  phoneSchema,
  requiredText,
} from '../common';

export const permissionsSchema = z.object({
  canEditInventory: z.boolean(),
  canSeeIncome: z.boolean(),
  canCreateOrders: z.boolean(),
  canManageAppointments: z.boolean(),
});
export type Permissions = z.output<typeof permissionsSchema>;

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  role: z.enum(['owner', 'admin', 'mechanic']),
  workshopId: z.string().nullable(),
  /** An admin holds them all, and an owner none. */
  permissions: permissionsSchema,
  /** Rises when their workshop erases someone, so that the phone drops what it has cached. */
  erasures: z.number().default(0),
  version: z.number(),
  createdAt: z.string(),
});
export type User = z.output<typeof userSchema>;
export type Role = User['role'];

export const passwordSchema = z.string().min(1).max(200);
export const newPasswordSchema = passwordSchema.min(8, 'passwordTooShort');

/** What everyone gives to open an account, whatever their role. */
export const newAccountSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
  acceptsPrivacyPolicy: z.boolean().refine(Boolean, 'privacyNotAccepted'),
});
export type NewAccount = z.output<typeof newAccountSchema>;

export const registrationSchema = newAccountSchema.extend({
  role: z.enum(['owner', 'admin'], 'required'),
});
export type Registration = z.output<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = z.output<typeof credentialsSchema>;

export const renewalSchema = z.object({ refreshToken: requiredText(200) });

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignedIn = z.output<typeof signedInSchema>;
