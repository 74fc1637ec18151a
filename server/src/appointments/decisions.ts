import {
  appointmentActionError,
  type AppointmentAction,
  type AppointmentDetail,
  type NoticeKind,
  type Side,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { confirmAt } from './confirmation';
import { findOrderOf } from './lookups';
import { notifyAdmin, notifyOwner } from './notifications';
import { offerOtherTimes } from './offers';
import {
  getRow,
  setArrived,
  setAwaitedAgain,
  setEnded,
  type AppointmentRow,
} from './queries';
import { getAppointment } from './reading';

/** An appointment that one side is deciding on. */
export interface DecisionContext extends WorkshopContext {
  side: Side;
  appointment: AppointmentRow;
}

export async function decideOn(
  db: Db,
  viewer: Viewer,
  id: string,
  decide: (context: DecisionContext) => Promise<void>,
): Promise<AppointmentDetail> {
  const { side, now } = viewer;
  const appointment = await getRow(db, viewer, id);
  await decide({
    db,
    workshopId: appointment.workshopId,
    now,
    side,
    appointment,
  });
  return getAppointment(db, viewer, id);
}

export function checkAllowed(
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

export function notifyOtherSide(
  { db, side, appointment }: DecisionContext,
  kind: NoticeKind,
  start?: string,
): Promise<void> {
  const notify = side === 'owner' ? notifyAdmin : notifyOwner;
  return notify(db, appointment, kind, start);
}

/** `seen` keeps a request that its owner has just moved from being confirmed unread. */
export async function confirm(
  context: DecisionContext,
  seen: { start?: string },
): Promise<void> {
  const { id, start } = context.appointment;
  checkAllowed('confirm', context);
  if (seen.start && seen.start !== start) {
    throw new HttpError(409, 'appointmentChanged');
  }
  await confirmAt(context, id, start);
  await notifyOtherSide(context, 'appointmentConfirmed');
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
  await notifyOtherSide(context, 'appointmentDeclined');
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
  await notifyOtherSide(context, 'appointmentCancelled');
}

export async function finish(context: DecisionContext): Promise<void> {
  checkAllowed('finish', context);
  await setArrived(context.db, context.appointment, context.now);
}

export async function markNoShow(context: DecisionContext): Promise<void> {
  const { db, appointment } = context;
  checkAllowed('noShow', context);
  await setEnded(db, appointment.id, {
    status: 'cancelled',
    cancellation: 'noShow',
  });
  await notifyOtherSide(context, 'appointmentCancelled');
}

/** Undoes "done" or "no-show". An order has to be cancelled first. */
export async function reopen(context: DecisionContext): Promise<void> {
  const { db, appointment } = context;
  checkAllowed('reopen', context);
  if (await findOrderOf(db, appointment.id)) {
    throw new HttpError(409, 'appointmentHasOrder');
  }
  await setAwaitedAgain(db, appointment.id);
  await offerOtherTimes(context, appointment.start);
  if (appointment.cancellation === 'noShow') {
    await notifyOtherSide(context, 'appointmentConfirmed');
  }
}
