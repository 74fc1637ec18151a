import type { NoticeKind } from '@guaya/domain';
import type { Db } from '../database/db';
import { notifyUser, notifyWorkshop } from '../notices/queries';
import type { AppointmentRow } from './queries';

/** Does nothing for a customer without an account. `start` is the time to name, if not its own. */
export async function notifyOwner(
  db: Db,
  { id, ownerUserId }: AppointmentRow,
  kind: NoticeKind,
  start?: string,
): Promise<void> {
  if (ownerUserId) {
    await notifyUser(db, ownerUserId, { kind, appointmentId: id, start });
  }
}

export function notifyAdmin(
  db: Db,
  { id, workshopId }: AppointmentRow,
  kind: NoticeKind,
  start?: string,
): Promise<void> {
  return notifyWorkshop(db, workshopId, { kind, appointmentId: id, start });
}
