import type { Activity, Notice, User, Waiting } from '@guaya/domain';
import {
  hasOpenProposal,
  ofPerson,
  unanswered,
} from '../appointments/sqlFragments';
import type { Db } from '../database/db';

const LATEST_NOTICE =
  '(SELECT coalesce(max(id), 0) FROM notices WHERE user_id = $1) AS latest';

function countWaiting(
  db: Db,
  user: User,
  now: Date,
): Promise<Waiting & { latest: number }> {
  if (user.role === 'owner') {
    return db.one(
      `SELECT ${LATEST_NOTICE},
         (SELECT count(*) FROM appointments
          WHERE owner_user_id = $1 AND ${hasOpenProposal('appointments')}) AS appointments,
         (SELECT count(*) FROM inquiries
          WHERE owner_user_id = $1 AND read_by_owner < message_count) AS inquiries`,
      [user.id, now],
    );
  }
  return db.one(
    `SELECT ${LATEST_NOTICE},
       (SELECT count(*) FROM appointments a
        WHERE workshop_id = $3 AND ${unanswered('a')} AND start > $2) AS appointments,
       (SELECT count(*) FROM inquiries WHERE workshop_id = $3 AND status = 'open') AS inquiries`,
    [user.id, now, user.workshopId],
  );
}

function listNotices(db: Db, user: User, after: number): Promise<Notice[]> {
  return db.all(
    `SELECT n.id, n.kind, n.appointment_id, m.inquiry_id, n.motorcycle_id, n.start,
       coalesce(m.text, (SELECT plate FROM motorcycles WHERE id = n.motorcycle_id)) AS text,
       CASE WHEN $3 = 'owner'
         THEN (SELECT name FROM workshops WHERE id = coalesce(a.workshop_id, i.workshop_id, o.workshop_id))
         ELSE coalesce((SELECT name FROM users WHERE id = i.owner_user_id), ${ofPerson('name')})
       END AS "from"
     FROM notices n
     LEFT JOIN appointments a ON a.id = n.appointment_id
     LEFT JOIN inquiry_messages m ON m.id = n.message_id
     LEFT JOIN inquiries i ON i.id = m.inquiry_id
     LEFT JOIN orders o ON o.id = n.order_id
     WHERE n.user_id = $1 AND n.id > $2 ORDER BY n.id LIMIT 50`,
    [user.id, after, user.role],
  );
}

/** With nothing new, as is usual, this costs one small query. */
export async function activityOf(
  db: Db,
  user: User,
  now: Date,
  after = Infinity,
): Promise<Activity> {
  const { latest, ...waiting } = await countWaiting(db, user, now);
  const notices = latest > after ? await listNotices(db, user, after) : [];
  return { waiting, notices, cursor: notices.at(-1)?.id ?? latest };
}
