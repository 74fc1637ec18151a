import type { NoticeKind } from '@guaya/domain';
import type { Db } from '../database/db';
import { takeAdvisoryLock } from '../http/writes';

export interface NewNotice {
  kind: NoticeKind;
  appointmentId?: string;
  messageId?: string;
}

export async function notifyUser(
  db: Db,
  userId: string,
  notice: NewNotice,
): Promise<void> {
  // One user's notices commit in the order of their ids, so a poll skips none.
  await takeAdvisoryLock(db, `notices of ${userId}`);
  await db.run(
    'INSERT INTO notices (user_id, kind, appointment_id, message_id) VALUES ($1, $2, $3, $4)',
    [userId, notice.kind, notice.appointmentId, notice.messageId],
  );
}

export async function notifyWorkshop(
  db: Db,
  workshopId: string,
  notice: NewNotice,
): Promise<void> {
  const admin = await db.first<{ id: string }>(
    `SELECT id FROM users WHERE workshop_id = $1 AND role = 'admin'`,
    [workshopId],
  );
  if (admin) {
    await notifyUser(db, admin.id, notice);
  }
}
