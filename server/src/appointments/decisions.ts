import {
  appointmentActionError,
  openProposal,
  type AppointmentAction,
  type AppointmentDetail,
  type Reschedule,
} from '@guaya/domain';
import { lockBook } from '../customers/queries';
import type { Db } from '../database/db';
import { HttpError, orNotFound } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { checkBookable } from '../workshops/calendar';
import { addOwnerToBookUnlessKnown } from './customerMatching';
import { notifyAdmin, notifyOwner } from './notifications';
import { offerOtherTimes } from './offers';
import {
  getRow,
  lockRow,
  setConfirmed,
  setEnded,
  setProposal,
  type AppointmentRow,
} from './queries';
import { findAppointment } from './reading';

/** An appointment that one side is deciding on, locked for the transaction. */
export interface DecisionContext {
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
  decide: (context: DecisionContext) => Promise<void>,
): Promise<AppointmentDetail> {
  const { workshopId } = await getRow(db, viewer, id);
  await lockBook(db, workshopId);
  const appointment = await lockRow(db, id);
  await decide({ db, side: viewer.side, now: viewer.now, appointment });
  return orNotFound(await findAppointment(db, viewer, id));
}

function checkAllowed(
  action: AppointmentAction,
  { appointment, now }: DecisionContext,
): void {
  const errorCode = appointmentActionError(action, appointment, now);
  if (errorCode) {
    throw new HttpError(
      errorCode === 'appointmentChanged' ? 409 : 422,
      errorCode,
    );
  }
}

function checkOnOffer(
  { appointment, now }: DecisionContext,
  start: string,
): void {
  if (openProposal(appointment, now) !== start) {
    throw new HttpError(409, 'proposalGone');
  }
}

/** The hours are checked again, since they may have changed while it waited. */
async function takeSlot(
  { db, now, appointment }: DecisionContext,
  start: string,
): Promise<void> {
  await checkBookable({ db, workshopId: appointment.workshopId, now }, start);
  const confirmed = await setConfirmed(db, appointment.id, start);
  await addOwnerToBookUnlessKnown(db, confirmed);
  await offerOtherTimes(db, confirmed, now);
}

async function propose(
  { db, now, appointment }: DecisionContext,
  start: string,
): Promise<void> {
  if (!appointment.ownerUserId) {
    throw new HttpError(422, 'nobodyToAsk');
  }
  await checkBookable({ db, workshopId: appointment.workshopId, now }, start);

  await setProposal(db, appointment.id, start);
  await notifyOwner(db, appointment, 'timeProposed');
}

export async function confirm(context: DecisionContext): Promise<void> {
  const { db, appointment } = context;
  checkAllowed('confirm', context);
  await takeSlot(context, appointment.start);
  await notifyOwner(db, appointment, 'appointmentConfirmed');
}

export async function decline(
  context: DecisionContext,
  { reason }: { reason: string },
): Promise<void> {
  const { db, appointment } = context;
  checkAllowed('decline', context);
  await setEnded(db, appointment.id, {
    status: 'declined',
    closingReason: reason,
  });
  await notifyOwner(db, appointment, 'appointmentDeclined');
}

export async function reschedule(
  context: DecisionContext,
  { start, agreed }: Reschedule,
): Promise<void> {
  const { db, appointment } = context;
  checkAllowed('reschedule', context);
  if (start === appointment.start) {
    throw HttpError.ofField(422, 'start', 'sameTime');
  }
  if (!agreed) {
    return propose(context, start);
  }
  await takeSlot(context, start);
  const wasConfirmed = appointment.status === 'confirmed';
  await notifyOwner(
    db,
    appointment,
    wasConfirmed ? 'appointmentMoved' : 'appointmentConfirmed',
  );
}

export async function acceptProposal(
  context: DecisionContext,
  { start }: { start: string },
): Promise<void> {
  checkOnOffer(context, start);
  await takeSlot(context, start);
  await notifyAdmin(context.db, context.appointment, 'proposalAccepted');
}

/** A confirmed time stands, and a request goes back to the inbox. */
export async function withdrawProposal(
  context: DecisionContext,
  { start }: { start: string },
): Promise<void> {
  checkOnOffer(context, start);
  await setProposal(context.db, context.appointment.id, null);
}

export async function turnDownProposal(
  context: DecisionContext,
  proposal: { start: string },
): Promise<void> {
  await withdrawProposal(context, proposal);
  await notifyAdmin(context.db, context.appointment, 'proposalRejected');
}

export async function cancel(
  context: DecisionContext,
  { reason }: { reason: string | null },
): Promise<void> {
  const { db, side, appointment } = context;
  checkAllowed('cancel', context);
  await setEnded(db, appointment.id, {
    status: 'cancelled',
    cancellation: side === 'owner' ? 'byOwner' : 'byWorkshop',
    closingReason: reason,
  });
  const notifyOtherSide = side === 'owner' ? notifyAdmin : notifyOwner;
  await notifyOtherSide(db, appointment, 'appointmentCancelled');
}

export async function finish(context: DecisionContext): Promise<void> {
  checkAllowed('finish', context);
  await setEnded(context.db, context.appointment.id, { status: 'done' });
}

export async function markNoShow(context: DecisionContext): Promise<void> {
  const { db, appointment } = context;
  checkAllowed('noShow', context);
  await setEnded(db, appointment.id, {
    status: 'cancelled',
    cancellation: 'noShow',
  });
  await notifyOwner(db, appointment, 'appointmentCancelled');
}
