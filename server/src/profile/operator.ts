import { emailSchema, type User } from '@guaya/domain';
import { resetPasswordAttempts, hashPassword } from '../accounts/passwords';
import { findUserByEmail } from '../accounts/queries';
import type { Database, Db } from '../database/db';
import { randomCode } from '../secrets';
import { deleteAccount } from './deletion';
import { replacePassword } from './queries';

type Command = (db: Db, user: User) => Promise<string>;

const COMMANDS: Record<string, Command> = {
  async 'reset-password'(db, user) {
    const password = randomCode(12).toLowerCase();
    await replacePassword(db, user.id, await hashPassword(password));
    await resetPasswordAttempts(db, user.id);
    return `Give it only to ${user.name}, on ${user.phone}. New password: ${password}`;
  },

  async 'delete-account'(db, user) {
    await deleteAccount(db, user, new Date());
    return `Deleted the account of ${user.name}.`;
  },
};

/** For users who cannot sign in. Resolves with what to tell the operator. */
export function runOperatorCommand(
  database: Database,
  [name = '', writtenEmail]: string[],
): Promise<string> {
  const command = COMMANDS[name];
  const email = emailSchema.safeParse(writtenEmail).data;
  if (!command || !email) {
    throw new Error(
      `Give a command (${Object.keys(COMMANDS).join(' or ')}) and an e-mail.`,
    );
  }
  return database.transaction(async db => {
    const user = await findUserByEmail(db, email);
    if (!user) {
      throw new Error(`No account has the e-mail ${email}.`);
    }
    return command(db, user);
  });
}
