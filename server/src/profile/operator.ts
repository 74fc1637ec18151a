import { emailSchema, idSchema, type User } from '@guaya/domain';
import { hashPassword } from '../accounts/passwords';
import { USER_COLUMNS } from '../accounts/queries';
import type { Database, Db } from '../database/db';
import { lockedTransaction } from '../database/locks';
import { randomCode } from '../secrets';
import { deleteAccount } from './deletion';
import { replacePassword } from './queries';

type Command = (db: Db, user: User) => Promise<string>;

async function setUnlisted(
  db: Db,
  user: User,
  isUnlisted: boolean,
): Promise<string> {
  const workshop = await db.first<{ name: string }>(
    `UPDATE workshops SET unlisted_by_operator = $2, listed = listed AND NOT $2, version = version + 1
     WHERE id = $1 RETURNING name`,
    [user.workshopId, isUnlisted],
  );
  if (!workshop) {
    throw new Error(`${user.name} has no workshop.`);
  }
  return workshop.name;
}

const COMMANDS: Record<string, Command> = {
  async 'reset-password'(db, user) {
    const password = randomCode(12).toLowerCase();
    await replacePassword(db, user.id, await hashPassword(password));

    return `Give it only to ${user.name}, on ${user.phone}. New password: ${password}`;
  },

  async 'delete-account'(db, user) {
    await deleteAccount(db, user, new Date());
    return `Deleted the account of ${user.name}.`;
  },
  async unlist(db, user) {
    return `${await setUnlisted(db, user, true)} is out of the directory, and cannot list itself.`;
  },
  async 'allow-listing'(db, user) {
    return `${await setUnlisted(db, user, false)} may list itself again.`;
  },
};

/** By their e-mail, or an admin by the id that the directory shows for their workshop. */
async function getUserNamed(db: Db, written: string): Promise<User> {
  const email = emailSchema.safeParse(written).data;
  const user = await db.first<User>(
    `SELECT ${USER_COLUMNS} FROM users u WHERE email = $1 OR (workshop_id = $2 AND role = 'admin')`,
    [email, idSchema.safeParse(written).data],
  );
  if (!user) {
    throw new Error(
      email
        ? `No account has the e-mail ${email}.`
        : `No workshop has the id ${written}.`,
    );
  }
  return user;
}

/** Resolves with what to tell the operator. */
export async function runOperatorCommand(
  database: Database,
  [name = '', subject]: string[],
): Promise<string> {
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command || !subject) {
    throw new Error(
      `Give a command (${Object.keys(COMMANDS).join(', ')}) and an e-mail or a workshop's id.`,
    );
  }
  const user = await getUserNamed(database, subject);
  return lockedTransaction(database, { userIds: [user.id] }, db =>
    command(db, user),
  );
}
