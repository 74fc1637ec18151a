import type { ProfileEdit, User } from '@guaya/domain';
import { USER_COLUMNS } from '../accounts/queries';
import type { Db } from '../database/db';
import { onViolation } from '../database/errors';
import { HttpError } from '../http/HttpError';
import { checkVersion } from '../http/writes';

export async function saveOwnProfile(
  db: Db,
  user: User,
  edit: ProfileEdit,
): Promise<User> {
  checkVersion(user, edit.version);
  const { name, email, phone } = { ...user, ...edit };
  return db
    .one<User>(
      `UPDATE users u SET name = $2, email = $3, phone = $4, version = version + 1
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [user.id, name, email, phone],
    )
    .catch(
      onViolation('one_account_an_email', () =>
        HttpError.ofField(409, 'email', 'emailOfAnother'),
      ),
    );
}

/** Signs the user out everywhere but in the session to keep. */
export async function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  sessionToKeep?: string,
): Promise<void> {
  await db.run('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
  await db.run(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
    [userId, sessionToKeep],
  );
}
