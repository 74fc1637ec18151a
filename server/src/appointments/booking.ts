import {
  MAX_PENDING_REQUESTS,
  atCounter,
  type AppointmentDetail,
  type AppointmentRequest,
  type CounterBooking,
} from '@guaya/domain';
import { customerIn, motorcycleIn, type Book } from '../customers/book';
import { lockBook } from '../customers/queries';
import type { Db } from '../database/db';
import { Refusal } from '../http/refusal';
import type { Viewer } from '../http/viewer';
import { createOnce } from '../http/writes';
import { checkBookable } from '../workshops/calendar';
import { findLinkedOwner } from './filingQueries';
import { offerOtherTimes } from './offers';
import {
  checkRequestable,
  checkUnheld,
  insertRow,
  listPending,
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

/** Confirmed at once. The owner of a linked motorcycle follows it in their app. */
export function bookAtCounter(
  book: Book,
  { customerId, motorcycleId, ...booking }: CounterBooking,
): Promise<AppointmentDetail> {
  const { db, workshopId, now } = book;
  const workshop: Viewer = { side: 'workshop', id: workshopId, now };

  return createOnce(db, {
    id: booking.id,
    find: id => findAppointment(db, workshop, id),
    async insert(id) {
      await (motorcycleId
        ? motorcycleIn(book, { id: customerId, motorcycleId })
        : customerIn(book, customerId));
      await checkBookable(db, workshopId, booking.start, atCounter(now));
      const appointment = await insertRow(db, {
        ...booking,
        ...(await findLinkedOwner(db, motorcycleId)),
        id,
        workshopId,
        customerId,
        customerMotorcycleId: motorcycleId,
        status: 'confirmed',
      });
      await tellOwner(db, appointment, 'appointmentConfirmed');
      await offerOtherTimes(db, appointment, now);
    },
  });
}
