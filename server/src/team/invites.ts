import type { Invite, InviteAcceptance, User } from '@guaya/domain';
import { insertUser } from '../accounts/queries';
import { DAY, later } from '../clock';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { throttled } from '../http/throttle';
import type { App } from '../http/types';
import { fingerprint, randomCode } from '../secrets';

const CODE_LENGTH = 8;
const LIFETIME = 7 * DAY;

interface OpenInvite {
  id: string;
  workshopId: string;
}

function invalidInvite(): HttpError {
  return HttpError.ofField(422, 'code', 'inviteInvalid');
}

export async function createInvite(
  db: Db,
  workshopId: string,
  now: Date,
): Promise<Invite> {
  const code = randomCode(CODE_LENGTH);
  const expiresAt = later(now, LIFETIME).toISOString();
  await db.run(
    'INSERT INTO invites (workshop_id, code_hash, expires_at) VALUES ($1, $2, $3)',
    [workshopId, fingerprint(code), expiresAt],
  );
  return { code, expiresAt };
}

async function getOpenInvite(
  db: Db,
  code: string,
  now: Date,
): Promise<OpenInvite> {
  const invite = await db.first<OpenInvite>(
    `SELECT i.id, i.workshop_id FROM invites i JOIN workshops w ON w.id = i.workshop_id
     WHERE i.code_hash = $1 AND i.expires_at > $2 AND w.closed_at IS NULL`,
    [fingerprint(code), now],
  );
  if (!invite) {
    throw invalidInvite();
  }
  return invite;
}

/** Makes the mechanic's account. The code is spent only if that succeeds. */
export async function acceptInvite(
  app: App,
  address: string,
  acceptance: InviteAcceptance,
): Promise<User> {
  const { id, workshopId } = await throttled(app, `invite ${address}`, () =>
    getOpenInvite(app.db, acceptance.code, app.clock()),
  );
  const passwordHash = await app.hashPassword(acceptance.password);
  return app.db.transaction(async db => {
    const spent = await db.run('DELETE FROM invites WHERE id = $1', [id]);
    if (!spent) {
      throw invalidInvite();
    }
    return insertUser(db, {
      ...acceptance,
      passwordHash,
      role: 'mechanic',
      workshopId,
    });
  });
}
