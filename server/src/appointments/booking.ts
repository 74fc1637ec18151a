import {
  atCounter,
  MAX_PENDING_REQUESTS,
  type AppointmentDetail,
  type AppointmentRequest,
  type CounterBooking,
  type InquiryBooking,
} from '@guaya/domain';
import {
  getCustomer,
  getCustomerMotorcycle,
  type WorkshopContext,
} from '../customers/context';
import { lockBook } from '../customers/queries';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { createOnce } from '../http/writes';
import { getInquirer } from '../inquiries/queries';
import { checkBookable } from '../workshops/calendar';
import { addOwnerToBookUnlessKnown } from './customerMatching';
import { findLinkedOwner } from './customerMatchingQueries';
import { notifyAdmin, notifyOwner } from './notifications';
import { offerOtherTimes } from './offers';
import {
  checkRequestable,
  insertRow,
  listPending,
  type Visitor,
} from './queries';
import { findAppointment } from './reading';

export async function requestAppointment(
  db: Db,
  owner: Viewer,
  request: AppointmentRequest,
): Promise<AppointmentDetail> {
  const { workshopId, motorcycleId, start } = request;
  await lockBook(db, workshopId);
  const pending = (await listPending(db, owner)).filter(
    other => other.workshopId === workshopId && other.status === 'requested',
  );
  const sameRequest = pending.find(
    other => other.motorcycleId === motorcycleId && other.start === start,
  );

  return createOnce(db, {
    id: sameRequest?.id ?? request.id,
    find: id => findAppointment(db, owner, id),
    async insert(id) {
      await checkRequestable(db, owner.id, request);
      await checkBookable({ db, workshopId, now: owner.now }, start);
      if (pending.length >= MAX_PENDING_REQUESTS) {
        throw new HttpError(422, 'tooManyPending', {
          details: { limit: MAX_PENDING_REQUESTS },
        });
      }
      const appointment = await insertRow(db, {
        ...request,
        id,
        ownerUserId: owner.id,
        status: 'requested',
      });
      await notifyAdmin(db, appointment, 'appointmentRequested');
    },
  });
}

/** What the workshop books itself is confirmed at once. */
function bookConfirmed(
  { db, workshopId, now }: WorkshopContext,
  booking: Pick<CounterBooking, 'id' | 'start' | 'reason'>,
  findVisitor: () => Promise<Visitor>,
): Promise<AppointmentDetail> {
  const workshop: Viewer = { side: 'workshop', id: workshopId, now };

  return createOnce(db, {
    id: booking.id,
    find: id => findAppointment(db, workshop, id),
    async insert(id) {
      const visitor = await findVisitor();
      await checkBookable(
        { db, workshopId, now },
        booking.start,
        atCounter(now),
      );
      const appointment = await insertRow(db, {
        ...booking,
        ...visitor,
        id,
        workshopId,
        status: 'confirmed',
      });
      await addOwnerToBookUnlessKnown(db, appointment);
      await notifyOwner(db, appointment, 'appointmentConfirmed');
      await offerOtherTimes(db, appointment, now);
    },
  });
}

/** The owner of a linked motorcycle follows it in their app. */
export function bookAtCounter(
  context: WorkshopContext,
  { customerId, motorcycleId, ...booking }: CounterBooking,
): Promise<AppointmentDetail> {
  return bookConfirmed(context, booking, async () => {
    await (motorcycleId
      ? getCustomerMotorcycle(context, { id: customerId, motorcycleId })
      : getCustomer(context, customerId));
    return {
      ...(await findLinkedOwner(context.db, motorcycleId)),
      customerId,
      customerMotorcycleId: motorcycleId,
    };
  });
}

/** Whoever sent the inquiry is filed as if their own request had been confirmed. */
export function bookFromInquiry(
  context: WorkshopContext,
  inquiryId: string,
  booking: InquiryBooking,
): Promise<AppointmentDetail> {
  return bookConfirmed(context, booking, async () => ({
    ...(await getInquirer(context.db, context.workshopId, inquiryId)),
    inquiryId,
  }));
}
