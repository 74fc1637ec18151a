import { MAX_OPEN_INVITES, type Invite, type OpenInvite } from '@guaya/domain';
import { DAY, later } from '../clock';
import type { WorkshopContext } from '../customers/context';
import { HttpError } from '../http/HttpError';
import { fingerprint, randomCode } from '../secrets';

const CODE_LENGTH = 8;
const LIFETIME = 7 * DAY;
const COLUMNS = 'id, created_at, expires_at';

/** Newest first. */
export function listOpenInvites({
  db,
  workshopId,
  now,
}: WorkshopContext): Promise<OpenInvite[]> {
  return db.all(
    `SELECT ${COLUMNS} FROM invites WHERE workshop_id = $1 AND expires_at > $2 ORDER BY created_at DESC`,
    [workshopId, now],
  );
}

export async function createInvite(context: WorkshopContext): Promise<Invite> {
  const { db, workshopId, now } = context;
  if ((await listOpenInvites(context)).length >= MAX_OPEN_INVITES) {
    throw new HttpError(422, 'tooManyInvites', {
      details: { limit: MAX_OPEN_INVITES },
    });
  }
  const code = randomCode(CODE_LENGTH);
  const invite = await db.one<OpenInvite>(
    `INSERT INTO invites (workshop_id, code_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [workshopId, fingerprint(code), now, later(now, LIFETIME)],
  );
  return { ...invite, code };
}

export async function revokeInvite(
  { db, workshopId }: WorkshopContext,
  id: string,
): Promise<void> {
  await db.one(
    'DELETE FROM invites WHERE workshop_id = $1 AND id = $2 RETURNING id',
    [workshopId, id],
  );
}
