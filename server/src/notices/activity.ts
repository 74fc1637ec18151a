import {
  AREAS,
  isAdmitted,
  NOTHING_WAITS,
  type Activity,
  type User,
  type Waiting,
} from '@guaya/domain';
import { WAITS_FOR } from '../appointments/sqlFragments';
import type { Db } from '../database/db';
import { listNotices } from './queries';
import { staleAreas, type Topics } from './staleAreas';

const NOTICES_PER_ANSWER = 50;

interface Changes extends Topics {
  latestChange: number;
  latestNotice: number;
  /** False for a cursor that has expired, or that a restored backup never held. */
  isCursorKnown: boolean;
}

/** One statement, so that the topics are exactly those up to the latest numbers. */
function readChanges(db: Db, user: User, after?: number): Promise<Changes> {
  return db.one(
    `SELECT
       array(SELECT DISTINCT topic FROM changes WHERE audience = $1 AND number > $3) AS of_user,
       array(SELECT DISTINCT topic FROM changes WHERE audience = $2 AND number > $3) AS of_workshop,
       greatest(0,
         (SELECT max(number) FROM changes WHERE audience = $1),
         (SELECT max(number) FROM changes WHERE audience = $2)) AS latest_change,
       (SELECT coalesce(max(id), 0) FROM notices WHERE user_id = $1) AS latest_notice,
       coalesce($3, 0) = 0
         OR EXISTS (SELECT FROM changes WHERE audience IN ($1, $2) AND number = $3)
         OR EXISTS (SELECT FROM notices WHERE user_id = $1 AND id = $3) AS is_cursor_known`,
    [user.id, user.workshopId, after],
  );
}

async function countWaiting(db: Db, user: User, now: Date): Promise<Waiting> {
  if (user.role === 'owner') {
    return db.one(
      `SELECT
         (SELECT count(*) FROM appointments a
          WHERE owner_user_id = $1 AND ${WAITS_FOR.owner}) AS appointments,
         (SELECT count(*) FROM inquiries
          WHERE owner_user_id = $1 AND read_by_owner < message_count) AS inquiries`,
      [user.id, now],
    );
  }
  if (!isAdmitted(user, 'canManageAppointments')) {
    return NOTHING_WAITS;
  }
  return db.one(
    `SELECT
       (SELECT count(*) FROM appointments a
        WHERE workshop_id = $1 AND ${WAITS_FOR.workshop}) AS appointments,
       (SELECT count(*) FROM inquiries WHERE workshop_id = $1 AND status = 'open') AS inquiries`,
    [user.workshopId, now],
  );
}

export async function activityOf(
  db: Db,
  user: User,
  now: Date,
  after?: number,
): Promise<Activity> {
  const changes = await readChanges(db, user, after);
  const { latestChange, latestNotice, isCursorKnown } = changes;
  const notices =
    after !== undefined && latestNotice > after
      ? await listNotices(db, user, {
          after,
          upTo: latestNotice,
          limit: NOTICES_PER_ANSWER,
        })
      : [];
  const lastOfFullAnswer = notices[NOTICES_PER_ANSWER - 1];
  return {
    waiting: await countWaiting(db, user, now),
    notices,
    areas: isCursorKnown ? staleAreas(user, changes) : [...AREAS],
    cursor: lastOfFullAnswer?.id ?? Math.max(latestChange, latestNotice),
  };
}
