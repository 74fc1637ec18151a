import {
  atCounter,
  joinedReasons,
  phonesOf,
  type AppointmentDetail,
  type CounterBooking,
  type InquiryBooking,
} from '@guaya/domain';
import { getCustomer, type WorkshopContext } from '../customers/context';
import { orNotFound } from '../http/HttpError';
import { createOnce } from '../http/writes';
import { getInquirer } from '../inquiries/queries';
import { checkBookable } from '../workshops/calendar';
import { confirmAt, followConfirmation } from './confirmation';
import {
  findLinkedOwner,
  findOwnerOfCustomer,
} from './customerMatchingQueries';
import { listOwnersAt, type OwnersVisit } from './lookups';
import { notifyOwner } from './notifications';
import {
  asViewer,
  insertRow,
  setInquiry,
  setReason,
  type Visitor,
} from './queries';
import { findAppointment, getAppointment } from './reading';

/** A customer without a linked account can only be recognised by these. */
type Caller = Visitor & { plate?: string; phones?: string[] };

function isSameVisit(caller: Caller, visit: OwnersVisit): boolean {
  const { ownerUserId, motorcycleId, plate, phones = [] } = caller;
  if (ownerUserId) {
    return (
      visit.ownerUserId === ownerUserId &&
      (!motorcycleId || visit.motorcycleId === motorcycleId)
    );
  }
  return plate ? visit.plate === plate : phones.includes(visit.phone);
}

async function confirmVisit(
  context: WorkshopContext,
  visit: OwnersVisit,
  { start, reason }: InquiryBooking,
  { inquiryId }: Caller,
): Promise<void> {
  const { db } = context;
  await setReason(db, visit.id, joinedReasons(visit.reason, reason));
  if (inquiryId) {
    await setInquiry(db, visit.id, inquiryId);
  }
  if (visit.status !== 'confirmed' || visit.start !== start) {
    await confirmAt(context, visit.id, start);
    await notifyOwner(db, visit, 'appointmentConfirmed');
  }
}

/**
 * What the workshop books itself is confirmed at once. If the caller had asked
 * for that very time in the app, their request is the one confirmed.
 */
async function bookConfirmed(
  context: WorkshopContext,
  booking: InquiryBooking,
  caller: Caller,
): Promise<AppointmentDetail> {
  const { db, workshopId, now } = context;
  const workshop = asViewer(context);
  const visits = await listOwnersAt(db, workshopId, booking.start);
  const theirs = visits.find(visit => isSameVisit(caller, visit));
  if (theirs) {
    await confirmVisit(context, theirs, booking, caller);
    return getAppointment(db, workshop, theirs.id);
  }

  return createOnce(db, {
    id: booking.id,
    find: id => findAppointment(db, workshop, id),
    async insert(id) {
      await checkBookable(context, booking.start, atCounter(now));
      const appointment = await insertRow(db, {
        ...booking,
        ...caller,
        id,
        workshopId,
        status: 'confirmed',
      });
      await notifyOwner(db, appointment, 'appointmentConfirmed');
      await followConfirmation(context, appointment);
    },
  });
}

/** A customer who is linked follows it in their app. */
export async function bookAtCounter(
  context: WorkshopContext,
  { customerId, motorcycleId, ...booking }: CounterBooking,
): Promise<AppointmentDetail> {
  const customer = await getCustomer(context, customerId);
  const motorcycle = motorcycleId
    ? orNotFound(customer.motorcycles.find(({ id }) => id === motorcycleId))
    : undefined;
  const owner = motorcycle
    ? await findLinkedOwner(context.db, motorcycle.id)
    : await findOwnerOfCustomer(context.db, customer);
  return bookConfirmed(context, booking, {
    ...owner,
    customerId,
    customerMotorcycleId: motorcycleId,
    plate: motorcycle?.plate,
    phones: phonesOf(customer),
  });
}

/** Whoever sent the inquiry is filed as if their own request had been confirmed. */
export async function bookFromInquiry(
  context: WorkshopContext,
  inquiryId: string,
  booking: InquiryBooking,
): Promise<AppointmentDetail> {
  const inquirer = await getInquirer(context.db, context.workshopId, inquiryId);
  return bookConfirmed(context, booking, { ...inquirer, inquiryId });
}
