import type { Notice, NoticeKind, User } from '@guaya/domain';
import { ofPerson } from '../appointments/sqlFragments';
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
     FROM users WHERE ${RECIPIENTS[to]}`,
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

/** Of a flood from one owner or workshop, only the latest few are told. */
const NOTICES_PER_SENDER = 5;

export function listNotices(
  db: Db,
  user: User,
  { after, upTo, limit }: { after: number; upTo: number; limit: number },
): Promise<Notice[]> {
  return db.all(
    `SELECT * FROM (
       SELECT n.id, n.kind, n.appointment_id, m.inquiry_id, n.motorcycle_id, n.start,
         coalesce(m.text, (SELECT plate FROM motorcycles WHERE id = n.motorcycle_id)) AS text,
         CASE WHEN $2 = 'owner'
           THEN (SELECT name FROM workshops WHERE id = coalesce(a.workshop_id, i.workshop_id, o.workshop_id))
           ELSE coalesce((SELECT name FROM users WHERE id = i.owner_user_id), ${ofPerson('name')})
         END AS "from",
         row_number() OVER (
           PARTITION BY coalesce(a.workshop_id, i.workshop_id, o.workshop_id),
             coalesce(a.owner_user_id, i.owner_user_id)
           ORDER BY n.id DESC) AS recency
       FROM notices n
       LEFT JOIN appointments a ON a.id = n.appointment_id
       LEFT JOIN inquiry_messages m ON m.id = n.message_id
       LEFT JOIN inquiries i ON i.id = m.inquiry_id
       LEFT JOIN orders o ON o.id = n.order_id
       WHERE n.user_id = $1 AND n.id > $3 AND n.id <= $4
     ) news WHERE recency <= ${NOTICES_PER_SENDER} ORDER BY id LIMIT $5`,
    [user.id, user.role, after, upTo, limit],
  );
}
