import {
  LINK_CODE_MINUTES,
  type CustomerMotorcycle,
  type LinkCode,
  type NewLink,
  type RedeemedLinkCode,
} from '@guaya/domain';
import { DAY, later, MINUTE } from '../clock';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { fingerprint, randomCode } from '../secrets';
import type { WorkshopContext } from './context';
import {
  claimLinkCode,
  correctPlate,
  listCandidates,
  spendClaim,
  storeLinkCode,
} from './linkQueries';
import { linkMotorcycle } from './motorcycleQueries';

const CODE_LENGTH = 6;
// Outlasts the code, because the form that it fills may wait for a signal.
const CLAIM_LIFETIME = DAY;

export async function issueLinkCode(
  db: Db,
  motorcycleId: string,
  now: Date,
): Promise<LinkCode> {
  const code = randomCode(CODE_LENGTH);
  const expiresAt = later(now, LINK_CODE_MINUTES * MINUTE);
  return (await storeLinkCode(db, motorcycleId, fingerprint(code), expiresAt))
    ? { code, expiresAt: expiresAt.toISOString() }
    : issueLinkCode(db, motorcycleId, now);
}

/** Whoever made the code: one owner, or none. */
export async function ownersOfLinkCode(
  db: Db,
  code: string,
): Promise<string[]> {
  const owners = await db.all<{ id: string }>(
    `SELECT m.owner_user_id AS id FROM link_codes l
     JOIN motorcycles m ON m.id = l.motorcycle_id WHERE l.code_hash = $1`,
    [fingerprint(code)],
  );
  return owners.map(({ id }) => id);
}

export async function redeemLinkCode(
  { db, workshopId, now }: WorkshopContext,
  code: string,
): Promise<RedeemedLinkCode> {
  const expiresAt = later(now, CLAIM_LIFETIME);
  const claim = await claimLinkCode(
    db,
    workshopId,
    fingerprint(code),
    now,
    expiresAt,
  );
  if (!claim) {
    throw HttpError.ofField(422, 'code', 'linkCodeWrong');
  }
  return { claim, candidates: await listCandidates(db, workshopId, claim) };
}

export async function linkByClaim(
  { db, workshopId, now }: WorkshopContext,
  motorcycle: Pick<CustomerMotorcycle, 'id' | 'plate'>,
  { claimId, correctsPlate }: NewLink,
): Promise<void> {
  const owners = await spendClaim(db, workshopId, claimId, now);
  if (!owners) {
    throw new HttpError(404, 'linkLapsed');
  }
  if (owners.plate !== motorcycle.plate) {
    if (!correctsPlate) {
      throw new HttpError(422, 'linkPlateDiffers', {
        details: { plate: owners.plate },
      });
    }
    await correctPlate(db, workshopId, motorcycle.id, owners.plate);
  }
  await linkMotorcycle(db, workshopId, motorcycle.id, owners.id);
}
