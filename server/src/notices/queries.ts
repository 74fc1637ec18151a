import type { NoticeKind } from '@guaya/domain';
import type { Db } from '../database/db';

export interface NewNotice {
  kind: NoticeKind;
  appointmentId?: string;
  /** The time to name. By default the appointment's, or the proposed one in `timeProposed`. */
  start?: string;
  messageId?: string;
  orderId?: string;
  /** The owner's own motorcycle that the order is for. */
  motorcycleId?: string;
}

const RECIPIENTS = {
  user: 'id = $1',
  workshop: `workshop_id = $1 AND active AND (role = 'admin' OR can_manage_appointments)`,
};

async function insertNotices(
  db: Db,
  to: keyof typeof RECIPIENTS,
  id: string,
  notice: NewNotice,
): Promise<void> {
  await db.run(
    `INSERT INTO notices (user_id, kind, appointment_id, message_id, order_id, motorcycle_id, start)
     SELECT id, $2, $3, $4, $5, $6, coalesce($7, (
       SELECT CASE WHEN $2 = 'timeProposed' THEN proposed_start ELSE start END
       FROM appointments WHERE id = $3))
     FROM users WHERE ${RECIPIENTS[to]} FOR KEY SHARE`,
    [
      id,
      notice.kind,
      notice.appointmentId,
      notice.messageId,
      notice.orderId,
      notice.motorcycleId,
      notice.start,
    ],
  );
}

export function notifyUser(
  db: Db,
  userId: string,
  notice: NewNotice,
): Promise<void> {
  return insertNotices(db, 'user', userId, notice);
}

/** Tells everyone there who attends to the agenda and the inquiries. */
export function notifyWorkshop(
  db: Db,
  workshopId: string,
  notice: NewNotice,
): Promise<void> {
  return insertNotices(db, 'workshop', workshopId, notice);
}
