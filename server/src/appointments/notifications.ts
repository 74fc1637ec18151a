import type { NoticeKind } from '@guaya/domain';
import type { Db } from '../database/db';
import { notifyUser, notifyWorkshop } from '../notices/queries';
import type { AppointmentRow } from './queries';

/** Does nothing for a customer without an account. */
export async function notifyOwner(
  db: Db,
  { id, ownerUserId }: AppointmentRow,
  kind: NoticeKind,
): Promise<void> {
  if (ownerUserId) {
    await notifyUser(db, ownerUserId, { kind, appointmentId: id });
  }
}

export function notifyAdmin(
  db: Db,
  { id, workshopId }: AppointmentRow,
  kind: NoticeKind,
): Promise<void> {
  return notifyWorkshop(db, workshopId, { kind, appointmentId: id });
}
