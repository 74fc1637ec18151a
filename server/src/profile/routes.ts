import {
  credentialsSchema,
  noContentSchema,
  passwordChangeSchema,
  passwordProofSchema,
  profileEditSchema,
  userSchema,
  type ProfileEdit,
} from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { checkOwnPassword, userWithPassword } from '../accounts/passwords';
import { lockedTransaction } from '../database/locks';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { refuseIfApplied, write } from '../http/writes';
import { deleteAccount } from './deletion';
import { replacePassword, saveOwnProfile } from './queries';

/** Whoever holds the e-mail holds the account, so an unlocked phone is not enough. */
async function checkEmailChange(
  request: FastifyRequest,
  { email, password }: ProfileEdit,
): Promise<void> {
  if (email === undefined || email === request.caller.email) {
    return;
  }
  if (password === undefined) {
    throw HttpError.ofField(400, 'password', 'passwordNeeded');
  }
  await checkOwnPassword(request, password);
}

export function profileRoutes(app: App): void {
  app.put(
    '/me',
    {
      schema: {
        summary: "Edit the caller's profile. A new e-mail needs the password",
        body: profileEditSchema,
        response: { 200: userSchema },
      },
    },
    async request => {
      await checkEmailChange(request, request.body);
      return write(request, db =>
        saveOwnProfile(db, request.caller, request.body),
      );
    },
  );

  app.post(
    '/me/password',
    {
      schema: {
        summary: "Change the password, and sign out the caller's other phones",
        body: passwordChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      // After a lost answer, the password that the retry holds is no longer theirs.
      await refuseIfApplied(request);
      await checkOwnPassword(request, body.password);
      const passwordHash = await app.hashPassword(body.newPassword);
      await write(request, db =>
        replacePassword(db, caller.id, passwordHash, caller.sessionId),
      );
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        summary:
          "Delete the caller's account. An admin's workshop closes with it",
        body: passwordProofSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await checkOwnPassword(request, request.body.password);
      await write(request, db =>
        deleteAccount(db, request.caller, app.clock()),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/delete-account',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'Delete an account without signing in, as a deactivated mechanic must',
        body: credentialsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const user = await userWithPassword(request, request.body);
      if (user.active) {
        throw new HttpError(409, 'accountActive');
      }
      await lockedTransaction(app.db, { userIds: [user.id] }, db =>
        deleteAccount(db, user, app.clock()),
      );
      return reply.code(204).send();
    },
  );
}
