import { z } from 'zod';
import { newAccountSchema, permissionsSchema, userSchema } from '../accounts';
import { codeSchema } from '../common';

/** A mechanic, as their workshop's admin sees them. */
export const memberSchema = userSchema
  .pick({ id: true, name: true, email: true, phone: true, permissions: true })
  .extend({ active: z.boolean() });
export type Member = z.output<typeof memberSchema>;

export const PERMISSION_NAMES = permissionsSchema.keyof().options;

/** Those left out stay as they are, so one switch never undoes another. */
export const permissionChangesSchema = permissionsSchema.partial();
export type PermissionChanges = z.output<typeof permissionChangesSchema>;

export const MAX_OPEN_INVITES = 50;

export const openInviteSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
});
export type OpenInvite = z.output<typeof openInviteSchema>;

/** The code is shown once: only its hash is stored. */
export const inviteSchema = openInviteSchema.extend({ code: z.string() });
export type Invite = z.output<typeof inviteSchema>;

export const inviteAcceptanceSchema = newAccountSchema.extend({
  code: codeSchema,
});
export type InviteAcceptance = z.output<typeof inviteAcceptanceSchema>;
