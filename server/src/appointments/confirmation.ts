import {
  atCounter,
  bookableAfter,
  holdsSlot,
  MAX_AUTO_CONFIRMED,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import { HttpError } from '../http/HttpError';
import { checkBookable } from '../workshops/calendar';
import { getWorkshop } from '../workshops/queries';
import { addOwnerToBookUnlessKnown } from './customerMatching';
import { offerOtherTimes } from './offers';
import { setConfirmed, type AppointmentRow } from './queries';

/** What follows any confirmation: the owner is filed, and others may need another time. */
export async function followConfirmation(
  context: WorkshopContext,
  confirmed: AppointmentRow,
): Promise<void> {
  await addOwnerToBookUnlessKnown(context.db, confirmed);
  await offerOtherTimes(context, confirmed.start);
}

/** The hours are checked again, since they may have changed while it waited. */
export async function confirmAt(
  context: WorkshopContext,
  id: string,
  start: string,
): Promise<void> {
  await checkBookable(context, start, atCounter(context.now));
  await followConfirmation(context, await setConfirmed(context.db, id, start));
}

/**
 * Refuses a time that an owner may not ask for, and answers whether the workshop
 * confirms it without being asked. `others` are the owner's still to come there.
 */
export async function checkOwnersTime(
  context: WorkshopContext,
  { start, motorcycleId }: Pick<AppointmentRow, 'start' | 'motorcycleId'>,
  others: AppointmentRow[],
): Promise<{ isConfirmed: boolean }> {
  await checkBookable(context, start);
  const { minNoticeMinutes, autoConfirm } = await getWorkshop(
    context.db,
    context.workshopId,
  );
  if (
    new Date(start) <= bookableAfter('owner', minNoticeMinutes, context.now)
  ) {
    throw HttpError.ofField(422, 'start', 'slotTooSoon');
  }
  if (
    others.some(
      other => other.start === start && other.motorcycleId === motorcycleId,
    )
  ) {
    throw HttpError.ofField(409, 'start', 'alreadyBooked');
  }
  return {
    isConfirmed:
      autoConfirm && others.filter(holdsSlot).length < MAX_AUTO_CONFIRMED,
  };
}
