import { holdsSlot, type Customer, type OwnerFiling } from '@guaya/domain';
import { listCandidates } from '../customers/linkQueries';
import {
  findPlateHolder,
  insertCustomer,
  insertCustomerMotorcycle,
  linkMotorcycle,
  transferMotorcycle,
} from '../customers/queries';
import type { Db } from '../database/db';
import { found, Refusal } from '../http/refusal';
import {
  findOwnerToFile,
  setFiled,
  type OwnersMotorcycle,
  type OwnerToFile,
} from './filingQueries';
import type { AppointmentRow } from './queries';

/**
 * Plates and phones are unverified, so a match is only ever a question. For an
 * owner who is linked already, a shared phone is no reason to ask.
 */
async function listLookalikes(
  db: Db,
  workshopId: string,
  owner: OwnerToFile,
): Promise<Customer[]> {
  const plate = owner.motorcycle?.plate ?? '';
  const candidates = await listCandidates(db, workshopId, {
    owner,
    motorcycle: { plate },
  });
  if (!owner.linkedCustomerId) {
    return candidates;
  }
  return candidates.filter(
    ({ id, motorcycles }) =>
      id !== owner.linkedCustomerId &&
      motorcycles.some(theirs => theirs.plate === plate),
  );
}

export async function lookalikesOf(
  db: Db,
  appointment: AppointmentRow,
): Promise<Customer[]> {
  const owner = await findOwnerToFile(db, appointment);
  return owner ? listLookalikes(db, appointment.workshopId, owner) : [];
}

/** Its id in the book, or null when the plate stays with another customer. */
async function fileMotorcycle(
  db: Db,
  workshopId: string,
  { id: ownersId, ...fields }: OwnersMotorcycle,
  { customerId, changedHands }: OwnerFiling & { customerId: string },
): Promise<string | null> {
  const holder = await findPlateHolder(db, workshopId, fields.plate);
  if (holder && holder.customerId !== customerId) {
    if (!changedHands) {
      return null;
    }
    await transferMotorcycle(db, workshopId, holder.motorcycleId, customerId);
  }
  const id =
    holder?.motorcycleId ??
    (await insertCustomerMotorcycle(db, workshopId, customerId, fields));
  await linkMotorcycle(db, workshopId, id, ownersId);
  return id;
}

async function file(
  db: Db,
  appointment: AppointmentRow,
  { id, name, phone, motorcycle, linkedCustomerId }: OwnerToFile,
  filing: OwnerFiling,
): Promise<void> {
  const { workshopId } = appointment;
  // The booking and inquiry forms tell the owner of this, so the consent is theirs.
  const customerId =
    filing.customerId ??
    linkedCustomerId ??
    (await insertCustomer(db, workshopId, id, { name, phone }));
  const motorcycleId =
    motorcycle &&
    (await fileMotorcycle(db, workshopId, motorcycle, {
      ...filing,
      customerId,
    }));
  await setFiled(db, appointment, customerId, motorcycleId);
}

/** Puts the owner in the book, unless they could be someone who is there already. */
export async function fileUnlessInDoubt(
  db: Db,
  appointment: AppointmentRow,
): Promise<void> {
  const owner = await findOwnerToFile(db, appointment);
  if (!owner || appointment.customerId) {
    return;
  }
  const lookalikes = await listLookalikes(db, appointment.workshopId, owner);
  if (lookalikes.length === 0) {
    await file(db, appointment, owner, {
      customerId: null,
      changedHands: false,
    });
  }
}

/** Files the owner as the admin says: as one of the lookalikes, or as none. */
export async function fileAsAnswered(
  db: Db,
  appointment: AppointmentRow,
  filing: OwnerFiling,
): Promise<void> {
  const owner = await findOwnerToFile(db, appointment);
  if (!owner || appointment.customerId || !holdsSlot(appointment)) {
    throw new Refusal(409, 'appointmentChanged');
  }
  if (filing.customerId) {
    const lookalikes = await listLookalikes(db, appointment.workshopId, owner);
    found(lookalikes.find(({ id }) => id === filing.customerId));
  }
  await file(db, appointment, owner, filing);
}
