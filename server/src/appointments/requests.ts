import {
  MAX_PENDING_REQUESTS,
  type AppointmentDetail,
  type AppointmentRequest,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { createOnce } from '../http/writes';
import { admitContact } from '../inquiries/blocking';
import { checkOwnersTime, followConfirmation } from './confirmation';
import { checkRequestable, listOwnersToCome } from './lookups';
import { notifyAdmin } from './notifications';
import { insertRow, setReason } from './queries';
import { findAppointment, getAppointment } from './reading';

export async function requestAppointment(
  db: Db,
  owner: Viewer,
  request: AppointmentRequest,
): Promise<AppointmentDetail> {
  const { workshopId, motorcycleId, start, reason } = request;
  const context = { db, workshopId, now: owner.now };
  await admitContact(db, { workshopId, ownerUserId: owner.id }, owner.now);
  const toCome = await listOwnersToCome(db, owner, workshopId);
  const pending = toCome.filter(({ status }) => status === 'requested');

  const repeated = pending.find(
    other => other.motorcycleId === motorcycleId && other.start === start,
  );
  if (repeated) {
    await setReason(db, repeated.id, reason);
    return getAppointment(db, owner, repeated.id);
  }

  return createOnce(db, {
    id: request.id,
    find: id => findAppointment(db, owner, id),
    async insert(id) {
      await checkRequestable(db, owner.id, request);
      const { isConfirmed } = await checkOwnersTime(context, request, toCome);
      if (!isConfirmed && pending.length >= MAX_PENDING_REQUESTS) {
        throw new HttpError(422, 'tooManyPending', {
          details: { limit: MAX_PENDING_REQUESTS },
        });
      }
      const appointment = await insertRow(db, {
        ...request,
        id,
        ownerUserId: owner.id,
        status: isConfirmed ? 'confirmed' : 'requested',
      });
      if (isConfirmed) {
        await followConfirmation(context, appointment);
      }
      await notifyAdmin(
        db,
        appointment,
        isConfirmed ? 'appointmentBooked' : 'appointmentRequested',
      );
    },
  });
}
