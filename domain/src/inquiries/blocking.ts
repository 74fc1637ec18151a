import { z } from 'zod';

/** An owner's requests and messages to one workshop. Its reply starts the count again. */
export const MAX_CONTACTS_AN_HOUR = 30;

export const ownerBlockSchema = z.object({ blocked: z.boolean() });
export type OwnerBlock = z.output<typeof ownerBlockSchema>;

export const blockedOwnerSchema = z.object({
  id: z.string(),
  name: z.string(),
  blockedAt: z.string(),
});
export type BlockedOwner = z.output<typeof blockedOwnerSchema>;
