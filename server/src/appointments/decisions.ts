import {
  appointmentObstacle,
  openProposal,
  type AppointmentAction,
  type AppointmentDetail,
  type Reschedule,
} from '@guaya/domain';
import { lockBook } from '../customers/queries';
import type { Db } from '../database/db';
import { found, Refusal } from '../http/refusal';
import type { Viewer } from '../http/viewer';
import { checkBookable } from '../workshops/calendar';
import { fileUnlessInDoubt } from './filing';
import { offerOtherTimes } from './offers';
import {
  checkUnheld,
  getRow,
  lockRow,
  setConfirmed,
  setEnded,
  setProposal,
  type AppointmentRow,
} from './queries';
import { findAppointment } from './reading';
import { tellAdmin, tellOwner } from './telling';

/** An appointment that one side is deciding on, locked for the transaction. */
export interface Deciding {
  db: Db;
  side: Viewer['side'];
  now: Date;
  appointment: AppointmentRow;
}

/**
 * A decision may file a customer and offer times to other requests. Locking
 * the workshop's book first makes its decisions run one at a time.
 */
export async function decideOn(
  db: Db,
  viewer: Viewer,
  id: string,
  decide: (deciding: Deciding) => Promise<void>,
): Promise<AppointmentDetail> {
  const { workshopId } = await getRow(db, viewer, id);
  await lockBook(db, workshopId);
  const appointment = await lockRow(db, id);
  await decide({ db, side: viewer.side, now: viewer.now, appointment });
  return found(await findAppointment(db, viewer, id));
}

function checkAllowed(
  action: AppointmentAction,
  { appointment, now }: Deciding,
): void {
  const obstacle = appointmentObstacle(action, appointment, now);
  if (obstacle) {
    throw new Refusal(obstacle === 'appointmentChanged' ? 409 : 422, obstacle);
  }
}

function checkOnOffer({ appointment, now }: Deciding, start: string): void {
  if (openProposal(appointment, now) !== start) {
    throw new Refusal(409, 'proposalGone');
  }
}

/** The hours are checked again, since they may have changed while it waited. */
async function takeSlot(
  { db, now, appointment }: Deciding,
  start: string,
): Promise<void> {
  await checkBookable(db, appointment.workshopId, start, now);
  const confirmed = await setConfirmed(db, appointment.id, start);
  await fileUnlessInDoubt(db, confirmed);
  await offerOtherTimes(db, confirmed, now);
}

async function propose(
  { db, now, appointment }: Deciding,
  start: string,
): Promise<void> {
  if (!appointment.ownerUserId) {
    throw new Refusal(422, 'nobodyToAsk');
  }
  await checkBookable(db, appointment.workshopId, start, now);
  await checkUnheld(db, appointment.workshopId, start);
  await setProposal(db, appointment.id, start);
  await tellOwner(db, appointment, 'timeProposed');
}

export async function confirm(deciding: Deciding): Promise<void> {
  const { db, appointment } = deciding;
  checkAllowed('confirm', deciding);
  await takeSlot(deciding, appointment.start);
  await tellOwner(db, appointment, 'appointmentConfirmed');
}

export async function decline(
  deciding: Deciding,
  { reason }: { reason: string },
): Promise<void> {
  const { db, appointment } = deciding;
  checkAllowed('decline', deciding);
  await setEnded(db, appointment.id, {
    status: 'declined',
    closingReason: reason,
  });
  await tellOwner(db, appointment, 'appointmentDeclined');
}

export async function reschedule(
  deciding: Deciding,
  { start, agreed }: Reschedule,
): Promise<void> {
  const { db, appointment } = deciding;
  checkAllowed('reschedule', deciding);
  if (start === appointment.start) {
    throw Refusal.ofField(422, 'start', 'sameTime');
  }
  if (!agreed) {
    return propose(deciding, start);
  }
  await takeSlot(deciding, start);
  const wasConfirmed = appointment.status === 'confirmed';
  await tellOwner(
    db,
    appointment,
    wasConfirmed ? 'appointmentMoved' : 'appointmentConfirmed',
  );
}

export async function acceptProposal(
  deciding: Deciding,
  { start }: { start: string },
): Promise<void> {
  checkOnOffer(deciding, start);
  await takeSlot(deciding, start);
  await tellAdmin(deciding.db, deciding.appointment, 'proposalAccepted');
}

/** A confirmed time stands, and a request goes back to the inbox. */
export async function withdrawProposal(
  deciding: Deciding,
  { start }: { start: string },
): Promise<void> {
  checkOnOffer(deciding, start);
  await setProposal(deciding.db, deciding.appointment.id, null);
}

export async function turnDownProposal(
  deciding: Deciding,
  proposal: { start: string },
): Promise<void> {
  await withdrawProposal(deciding, proposal);
  await tellAdmin(deciding.db, deciding.appointment, 'proposalRejected');
}

export async function cancel(
  deciding: Deciding,
  { reason }: { reason: string | null },
): Promise<void> {
  const { db, side, appointment } = deciding;
  checkAllowed('cancel', deciding);
  await setEnded(db, appointment.id, {
    status: 'cancelled',
    cancellation: side === 'owner' ? 'byOwner' : 'byWorkshop',
    closingReason: reason,
  });
  const tellOtherSide = side === 'owner' ? tellAdmin : tellOwner;
  await tellOtherSide(db, appointment, 'appointmentCancelled');
}

export async function finish(deciding: Deciding): Promise<void> {
  checkAllowed('finish', deciding);
  await setEnded(deciding.db, deciding.appointment.id, { status: 'done' });
}

export async function markNoShow(deciding: Deciding): Promise<void> {
  const { db, appointment } = deciding;
  checkAllowed('noShow', deciding);
  await setEnded(db, appointment.id, {
    status: 'cancelled',
    cancellation: 'noShow',
  });
  await tellOwner(db, appointment, 'appointmentCancelled');
}
