import { isStillToCome, openProposal, type Reschedule } from '@guaya/domain';
import { HttpError } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { admitContact } from '../inquiries/blocking';
import { checkBookable } from '../workshops/calendar';
import { checkOwnersTime, confirmAt } from './confirmation';
import {
  checkAllowed,
  notifyOtherSide,
  type DecisionContext,
} from './decisions';
import { listOwnersToCome } from './lookups';
import {
  dropProposal,
  setProposal,
  setReason,
  setRequestedStart,
} from './queries';

type SeenTime = { start: string };

/** A side withdraws its own proposal, and answers the other's. */
function checkOnOffer(
  { appointment, side, now }: DecisionContext,
  start: string,
  whose: 'mine' | 'theirs',
): void {
  if (openProposal(appointment, now) !== start) {
    throw new HttpError(409, 'proposalGone');
  }
  if (whose !== (appointment.proposedBy === side ? 'mine' : 'theirs')) {
    throw new HttpError(403, 'notPermitted');
  }
}

export async function acceptProposal(
  context: DecisionContext,
  { start }: SeenTime,
): Promise<void> {
  checkOnOffer(context, start, 'theirs');
  await confirmAt(context, context.appointment.id, start);
  await notifyOtherSide(context, 'proposalAccepted');
}

/** A confirmed time stands, and a request goes back to the inbox. */
export async function turnDownProposal(
  context: DecisionContext,
  { start }: SeenTime,
): Promise<void> {
  checkOnOffer(context, start, 'theirs');
  await dropProposal(context.db, context.appointment.id, start);
  await notifyOtherSide(context, 'proposalRejected', start);
}

export async function withdrawProposal(
  context: DecisionContext,
  { start }: SeenTime,
): Promise<void> {
  checkOnOffer(context, start, 'mine');
  await dropProposal(context.db, context.appointment.id);
  await notifyOtherSide(context, 'proposalWithdrawn', start);
}

async function moveAsWorkshop(
  context: DecisionContext,
  start: string,
  isAgreed: boolean,
): Promise<void> {
  const { id, status, ownerUserId } = context.appointment;
  if (isAgreed) {
    await confirmAt(context, id, start);
    return notifyOtherSide(
      context,
      status === 'confirmed' ? 'appointmentMoved' : 'appointmentConfirmed',
    );
  }
  if (!ownerUserId) {
    throw new HttpError(422, 'nobodyToAsk');
  }
  await checkBookable(context, start);
  await setProposal(context.db, id, start, 'workshop');
  await notifyOtherSide(context, 'timeProposed', start);
}

async function moveAsOwner(
  context: DecisionContext,
  start: string,
): Promise<void> {
  const { db, workshopId, now, appointment } = context;
  const { id, status, ownerUserId, motorcycleId } = appointment;
  // Reviving old requests would get round the limit on those that wait.
  if (!ownerUserId || !isStillToCome(appointment, now)) {
    throw new HttpError(409, 'appointmentChanged');
  }
  const owner: Viewer = { side: 'owner', id: ownerUserId, now };
  const toCome = await listOwnersToCome(db, owner, workshopId);
  const others = toCome.filter(other => other.id !== id);
  const { isConfirmed } = await checkOwnersTime(
    context,
    { start, motorcycleId },
    others,
  );

  if (isConfirmed) {
    await confirmAt(context, id, start);
    await notifyOtherSide(context, 'appointmentRebooked');
  } else if (status === 'requested') {
    await setRequestedStart(db, id, start);
    await notifyOtherSide(context, 'appointmentRequested');
  } else {
    await setProposal(db, id, start, 'owner');
    await notifyOtherSide(context, 'appointmentChangeRequested', start);
  }
}

/** Changes the time, the reason or both. A confirmed time stands until the other side accepts. */
export async function reschedule(
  context: DecisionContext,
  change: Reschedule,
): Promise<void> {
  const { db, side, now, appointment } = context;
  const { agreed, reason = appointment.reason } = change;
  if (agreed && side === 'owner') {
    throw new HttpError(403, 'notPermitted');
  }
  checkAllowed('reschedule', context);
  const { workshopId, ownerUserId } = appointment;
  if (side === 'owner' && ownerUserId) {
    await admitContact(db, { workshopId, ownerUserId }, now);
  }

  // Agreeing on a request's own time confirms it, even once its slot is under way.
  const isAgreedRequest = agreed && appointment.status === 'requested';
  const start =
    change.start === appointment.start && !isAgreedRequest
      ? null
      : change.start;
  if (reason !== appointment.reason) {
    await setReason(db, appointment.id, reason);
  } else if (!start) {
    throw HttpError.ofField(422, 'start', 'sameTime');
  }
  if (!start) {
    return;
  }
  if (
    start === openProposal(appointment, now) &&
    appointment.proposedBy !== side
  ) {
    return acceptProposal(context, { start });
  }
  return side === 'owner'
    ? moveAsOwner(context, start)
    : moveAsWorkshop(context, start, agreed);
}
