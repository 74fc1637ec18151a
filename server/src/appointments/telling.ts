import type { NoticeKind } from '@guaya/domain';
import type { Db } from '../database/db';
import { tellUser, tellWorkshop } from '../notices/queries';
import type { AppointmentRow } from './queries';

/** Does nothing for a customer without an account. */
export async function tellOwner(
  db: Db,
  { id, ownerUserId }: AppointmentRow,
  kind: NoticeKind,
): Promise<void> {
  if (ownerUserId) {
    await tellUser(db, ownerUserId, { kind, appointmentId: id });
  }
}

export function tellAdmin(
  db: Db,
  { id, workshopId }: AppointmentRow,
  kind: NoticeKind,
): Promise<void> {
  return tellWorkshop(db, workshopId, { kind, appointmentId: id });
}
