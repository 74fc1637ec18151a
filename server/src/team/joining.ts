import type { InviteAcceptance, User } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { userWithPassword } from '../accounts/passwords';
import { findUserByEmail, insertUser } from '../accounts/queries';
import { lockedTransaction } from '../database/locks';
import { HttpError } from '../http/HttpError';
import { addressOf } from '../http/rateLimits';
import { throttled } from '../http/throttle';
import { deleteAccount } from '../profile/deletion';
import { fingerprint } from '../secrets';

function invalidInvite(): HttpError {
  return HttpError.ofField(422, 'code', 'inviteInvalid');
}

function getInviteByCode(
  request: FastifyRequest,
  code: string,
): Promise<{ id: string; workshopId: string }> {
  const { server } = request;
  return throttled(server, `invite ${addressOf(request)}`, async () => {
    const invite = await server.db.first<{ id: string; workshopId: string }>(
      'SELECT id, workshop_id FROM invites WHERE code_hash = $1 AND expires_at > $2',
      [fingerprint(code), server.clock()],
    );
    if (!invite) {
      throw invalidInvite();
    }
    return invite;
  });
}

/** The deactivated account that holds their e-mail, once they have proved that it is theirs. */
async function findFormerAccount(
  request: FastifyRequest,
  acceptance: InviteAcceptance,
): Promise<User | undefined> {
  const holder = await findUserByEmail(request.server.db, acceptance.email);
  if (!holder || holder.active) {
    return undefined;
  }
  return userWithPassword(
    request,
    acceptance,
    HttpError.ofField(409, 'password', 'formerPasswordNeeded'),
  );
}

/**
 * Makes the mechanic's account, and spends the code only if that succeeds. A former
 * account is replaced, not moved: its unsent changes must not reach the new workshop.
 */
export async function acceptInvite(
  request: FastifyRequest,
  acceptance: InviteAcceptance,
): Promise<User> {
  const { server } = request;
  const { id, workshopId } = await getInviteByCode(request, acceptance.code);
  const former = await findFormerAccount(request, acceptance);
  const passwordHash = await server.hashPassword(acceptance.password);
  const parties = { userIds: former && [former.id], workshopIds: [workshopId] };

  return lockedTransaction(server.db, parties, async db => {
    const spent = await db.run('DELETE FROM invites WHERE id = $1', [id]);
    if (!spent) {
      throw invalidInvite();
    }
    if (former) {
      await deleteAccount(db, former, server.clock());
    }
    return insertUser(db, {
      ...acceptance,
      passwordHash,
      role: 'mechanic',
      workshopId,
    });
  });
}
