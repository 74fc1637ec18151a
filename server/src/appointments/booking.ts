import {
  MAX_PENDING_REQUESTS,
  atCounter,
  type AppointmentDetail,
  type AppointmentRequest,
  type CounterBooking,
  type InquiryBooking,
} from '@guaya/domain';
import { customerIn, motorcycleIn, type Book } from '../customers/book';
import { lockBook } from '../customers/queries';
import type { Db } from '../database/db';
import { Refusal } from '../http/refusal';
import type { Viewer } from '../http/viewer';
import { createOnce } from '../http/writes';
import { getInquirer } from '../inquiries/queries';
import { checkBookable } from '../workshops/calendar';
import { fileUnlessInDoubt } from './filing';
import { findLinkedOwner } from './filingQueries';
import { offerOtherTimes } from './offers';
import {
  checkRequestable,
  checkUnheld,
  insertRow,
  listPending,
  type Visitor,
} from './queries';
import { findAppointment } from './reading';
import { tellAdmin, tellOwner } from './telling';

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
      await checkBookable(db, workshopId, start, owner.now);
      await checkUnheld(db, workshopId, start);
      if (pending.length >= MAX_PENDING_REQUESTS) {
        throw new Refusal(422, 'tooManyPending', {
          details: { limit: MAX_PENDING_REQUESTS },
        });
      }
      const appointment = await insertRow(db, {
        ...request,
        id,
        ownerUserId: owner.id,
        status: 'requested',
      });
      await tellAdmin(db, appointment, 'appointmentRequested');
    },
  });
}

/** What the workshop books itself is confirmed at once. */
function bookConfirmed(
  { db, workshopId, now }: Book,
  booking: Pick<CounterBooking, 'id' | 'start' | 'reason'>,
  findVisitor: () => Promise<Visitor>,
): Promise<AppointmentDetail> {
  const workshop: Viewer = { side: 'workshop', id: workshopId, now };

  return createOnce(db, {
    id: booking.id,
    find: id => findAppointment(db, workshop, id),
    async insert(id) {
      const visitor = await findVisitor();
      await checkBookable(db, workshopId, booking.start, atCounter(now));
      const appointment = await insertRow(db, {
        ...booking,
        ...visitor,
        id,
        workshopId,
        status: 'confirmed',
      });
      await fileUnlessInDoubt(db, appointment);
      await tellOwner(db, appointment, 'appointmentConfirmed');
      await offerOtherTimes(db, appointment, now);
    },
  });
}

/** The owner of a linked motorcycle follows it in their app. */
export function bookAtCounter(
  book: Book,
  { customerId, motorcycleId, ...booking }: CounterBooking,
): Promise<AppointmentDetail> {
  return bookConfirmed(book, booking, async () => {
    await (motorcycleId
      ? motorcycleIn(book, { id: customerId, motorcycleId })
      : customerIn(book, customerId));
    return {
      ...(await findLinkedOwner(book.db, motorcycleId)),
      customerId,
      customerMotorcycleId: motorcycleId,
    };
  });
}

/** Whoever sent the inquiry is filed as if their own request had been confirmed. */
export function bookFromInquiry(
  book: Book,
  inquiryId: string,
  booking: InquiryBooking,
): Promise<AppointmentDetail> {
  return bookConfirmed(book, booking, () =>
    getInquirer(book.db, book.workshopId, inquiryId),
  );
}
