import {
  noContentSchema,
  passwordChangeSchema,
  passwordProofSchema,
  profileEditSchema,
  userSchema,
  type User,
} from '@guaya/domain';
import { userWithPassword } from '../accounts/passwords';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { refuseIfApplied, write } from '../http/writes';
import { deleteAccount } from './deletion';
import { replacePassword, saveOwnProfile } from './queries';

export function profileRoutes(app: App): void {
  function checkPassword({ email }: User, password: string): Promise<unknown> {
    return userWithPassword(
      app,
      { email, password },
      HttpError.ofField(401, 'password', 'wrongPassword'),
    );
  }

  app.put(
    '/me',
    {
      schema: {
        summary: "Edit the caller's profile",
        body: profileEditSchema,
        response: { 200: userSchema },
      },
    },
    request =>
      write(request, db => saveOwnProfile(db, request.caller.id, request.body)),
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
      await checkPassword(caller, body.password);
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
      await checkPassword(request.caller, request.body.password);
      await write(request, db =>
        deleteAccount(db, request.caller, app.clock()),
      );
      return reply.code(204).send();
    },
  );
}
