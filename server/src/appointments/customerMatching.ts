import { holdsSlot, type Customer, type CustomerChoice } from '@guaya/domain';
import { listCandidates } from '../customers/linkQueries';
import {
  insertCustomerMotorcycle,
  linkMotorcycle,
  transferMotorcycle,
} from '../customers/motorcycleQueries';
import { findPlateHolder, insertCustomer } from '../customers/queries';
import type { Db } from '../database/db';
import { HttpError, orNotFound } from '../http/HttpError';
import {
  findBookingOwner,
  setAppointmentCustomer,
  type BookingOwner,
  type OwnersMotorcycle,
} from './customerMatchingQueries';
import type { AppointmentRow } from './queries';

/**
 * Plates and phones are unverified, so a match is only ever a question. For an
 * owner who is linked already, a shared phone is no reason to ask.
 */
async function listLookalikes(
  db: Db,
  workshopId: string,
  owner: BookingOwner,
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
  const owner = await findBookingOwner(db, appointment);
  return owner ? listLookalikes(db, appointment.workshopId, owner) : [];
}

/** Its id in the book, or null when the plate stays with another customer. */
async function addMotorcycleToBook(
  db: Db,
  workshopId: string,
  { id: ownersId, ...fields }: OwnersMotorcycle,
  { customerId, changedHands }: CustomerChoice & { customerId: string },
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
  { id, name, phone, motorcycle, linkedCustomerId }: BookingOwner,
  choice: CustomerChoice,
): Promise<void> {
  const { workshopId } = appointment;
  // The booking and inquiry forms tell the owner of this, so the consent is theirs.
  const customerId =
    choice.customerId ??
    linkedCustomerId ??
    (await insertCustomer(db, workshopId, id, { name, phone }));
  const motorcycleId =
    motorcycle &&
    (await addMotorcycleToBook(db, workshopId, motorcycle, {
      ...choice,
      customerId,
    }));
  await setAppointmentCustomer(db, appointment, customerId, motorcycleId);
}

/** Puts the owner in the book, unless they could be someone who is there already. */
export async function addOwnerToBookUnlessKnown(
  db: Db,
  appointment: AppointmentRow,
): Promise<void> {
  const owner = await findBookingOwner(db, appointment);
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
export async function addOwnerToBookAs(
  db: Db,
  appointment: AppointmentRow,
  choice: CustomerChoice,
): Promise<void> {
  const owner = await findBookingOwner(db, appointment);
  if (!owner || appointment.customerId || !holdsSlot(appointment)) {
    throw new HttpError(409, 'appointmentChanged');
  }
  if (choice.customerId) {
    const lookalikes = await listLookalikes(db, appointment.workshopId, owner);
    orNotFound(lookalikes.find(({ id }) => id === choice.customerId));
  }
  await file(db, appointment, owner, choice);
}
