import type { NewAccount, Role, User } from '@guaya/domain';
import type { Db } from '../database/db';
import { onViolation } from '../database/errors';
import { HttpError } from '../http/HttpError';

export interface Caller extends User {
  sessionId: string;
  active: boolean;
}

export interface StoredUser extends User {
  passwordHash: string;
  active: boolean;
}

export interface NewUser extends Pick<NewAccount, 'name' | 'email' | 'phone'> {
  passwordHash: string;
  role: Role;
  workshopId?: string;
}

/** A `User`, from `users u`. */
export const USER_COLUMNS = `
  u.id, u.name, u.email, u.phone, u.role, u.workshop_id, u.version, u.created_at,
  json_build_object(
    'canEditInventory', u.role = 'admin' OR u.can_edit_inventory,
    'canSeeIncome', u.role = 'admin' OR u.can_see_income,
    'canCreateOrders', u.role = 'admin' OR u.can_create_orders,
    'canManageAppointments', u.role = 'admin' OR u.can_manage_appointments
  ) AS permissions,
  coalesce((SELECT erasures FROM workshops WHERE id = u.workshop_id), 0) AS erasures`;

const STORED_USERS = `SELECT ${USER_COLUMNS}, u.password_hash, u.active FROM users u`;

export function insertUser(db: Db, user: NewUser): Promise<User> {
  return db
    .one<User>(
      `INSERT INTO users AS u (name, email, phone, password_hash, role, workshop_id)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${USER_COLUMNS}`,
      [
        user.name,
        user.email,
        user.phone,
        user.passwordHash,
        user.role,
        user.workshopId,
      ],
    )
    .catch(
      onViolation('one_account_an_email', () =>
        HttpError.ofField(409, 'email', 'emailTaken'),
      ),
    );
}

export function findUser(db: Db, id: string): Promise<StoredUser | undefined> {
  return db.first(`${STORED_USERS} WHERE u.id = $1`, [id]);
}

export function findUserByEmail(
  db: Db,
  email: string,
): Promise<StoredUser | undefined> {
  return db.first(`${STORED_USERS} WHERE u.email = $1`, [email]);
}

export function findCaller(
  db: Db,
  sessionId: string,
): Promise<Caller | undefined> {
  return db.first(
    `SELECT ${USER_COLUMNS}, u.active, s.id AS session_id
     FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = $1`,
    [sessionId],
  );
}

export function insertSession(
  db: Db,
  userId: string,
  refreshTokenHash: string,
  expiresAt: Date,
): Promise<{ id: string }> {
  return db
    .one<{ id: string }>(
      `INSERT INTO sessions (user_id, refresh_token_hash, expires_at)
     VALUES ($1, $2, $3) RETURNING id`,
      [userId, refreshTokenHash, expiresAt],
    )
    .catch(
      onViolation(
        'sessions_user_id_fkey',
        () => new HttpError(401, 'accountDeleted'),
      ),
    );
}

export function extendSession(
  db: Db,
  refreshTokenHash: string,
  now: Date,
  expiresAt: Date,
): Promise<Caller | undefined> {
  return db.first(
    `UPDATE sessions s SET expires_at = $3 FROM users u
     WHERE u.id = s.user_id AND s.refresh_token_hash = $1 AND s.expires_at > $2
     RETURNING ${USER_COLUMNS}, u.active, s.id AS session_id`,
    [refreshTokenHash, now, expiresAt],
  );
}

export async function deleteSession(
  db: Db,
  refreshTokenHash: string,
): Promise<void> {
  await db.run('DELETE FROM sessions WHERE refresh_token_hash = $1', [
    refreshTokenHash,
  ]);
}

export async function isOfDeletedAccount(
  db: Db,
  refreshTokenHash: string,
): Promise<boolean> {
  return Boolean(
    await db.first(
      'SELECT FROM deleted_account_sessions WHERE refresh_token_hash = $1',
      [refreshTokenHash],
    ),
  );
}
