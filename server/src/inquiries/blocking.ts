import {
  MAX_CONTACTS_AN_HOUR,
  type BlockedOwner,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
import { z } from 'zod';
import { MINUTE } from '../clock';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import { countAttempt, forgetAttempts } from '../http/throttle';

/** An owner, and a workshop that they write to or book. */
export interface Correspondents {
  workshopId: string;
  ownerUserId: string;
}

function contactsKey({ workshopId, ownerUserId }: Correspondents): string {
  return `contacts of ${ownerUserId} with ${workshopId}`;
}

export async function isBlocked(
  db: Db,
  { workshopId, ownerUserId }: Correspondents,
): Promise<boolean> {
  const row = await db.first(
    'SELECT FROM blocked_owners WHERE workshop_id = $1 AND owner_user_id = $2',
    [workshopId, ownerUserId],
  );
  return row !== undefined;
}

/** Counts an owner's request or message, and refuses it if they are blocked or have sent too many. */
export async function admitContact(
  db: Db,
  pair: Correspondents,
  now: Date,
): Promise<void> {
  if (await isBlocked(db, pair)) {
    throw new HttpError(403, 'blockedByWorkshop');
  }
  const count = await countAttempt(db, contactsKey(pair), now, 60 * MINUTE);
  if (count > MAX_CONTACTS_AN_HOUR) {
    throw new HttpError(429, 'tooManyContacts');
  }
}

/** For when the workshop writes back, so that a real conversation never meets the limit. */
export function forgetContacts(db: Db, pair: Correspondents): Promise<void> {
  return forgetAttempts(db, contactsKey(pair));
}

/** Answers 404 for an owner who has never turned to the workshop, or whom it has erased. */
export async function checkKnownOwner(
  db: Db,
  { workshopId, ownerUserId }: Correspondents,
): Promise<void> {
  await db.one(
    `SELECT FROM inquiries WHERE workshop_id = $1 AND owner_user_id = $2
     UNION ALL
     SELECT FROM appointments a LEFT JOIN customers c ON c.id = a.customer_id
     WHERE a.workshop_id = $1 AND a.owner_user_id = $2 AND c.removed_at IS NULL
     LIMIT 1`,
    [workshopId, ownerUserId],
  );
}

/** Their open inquiries leave the inbox. */
export async function block(
  db: Db,
  { workshopId, ownerUserId }: Correspondents,
  now: Date,
): Promise<void> {
  await db.run(
    'INSERT INTO blocked_owners VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [workshopId, ownerUserId, now],
  );
  await db.run(
    `UPDATE inquiries SET status = 'answered', settled = true, read_by_workshop = message_count
     WHERE workshop_id = $1 AND owner_user_id = $2 AND status = 'open'`,
    [workshopId, ownerUserId],
  );
}

export async function unblock(
  db: Db,
  { workshopId, ownerUserId }: Correspondents,
): Promise<void> {
  await db.run(
    'DELETE FROM blocked_owners WHERE workshop_id = $1 AND owner_user_id = $2',
    [workshopId, ownerUserId],
  );
}

const sortKeySchema = z.tuple([z.iso.datetime(), z.guid()]);

export async function listBlockedOwners(
  db: Db,
  workshopId: string,
  { limit, cursor }: PageQuery,
): Promise<ItemsPage<BlockedOwner>> {
  const [blockedAt, id] = readCursor(cursor, sortKeySchema) ?? [];
  const rows = await db.all<BlockedOwner>(
    `SELECT u.id, u.name, b.blocked_at FROM blocked_owners b JOIN users u ON u.id = b.owner_user_id
     WHERE b.workshop_id = $1 AND ($2::timestamptz IS NULL OR (b.blocked_at, u.id) < ($2, $3))
     ORDER BY b.blocked_at DESC, u.id DESC LIMIT $4`,
    [workshopId, blockedAt, id, limit + 1],
  );
  return toItemsPage(rows, limit, row => [row.blockedAt, row.id]);
}
