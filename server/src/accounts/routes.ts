import {
  credentialsSchema,
  noContentSchema,
  registrationSchema,
  renewalSchema,
  signedInSchema,
  userSchema,
} from '@guaya/domain';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { fingerprint } from '../secrets';
import { userWithPassword } from './passwords';
import { deleteSession, insertUser } from './queries';
import { openSession, renewSession } from './sessions';

export function accountsRoutes(app: App): void {
  app.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create an account',
        body: registrationSchema,
        response: { 201: signedInSchema },
      },
    },
    async ({ body }, reply) => {
      const passwordHash = await app.hashPassword(body.password);
      const user = await insertUser(app.db, { ...body, passwordHash });
      return reply.code(201).send(await openSession(app, user));
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in',
        body: credentialsSchema,
        response: { 200: signedInSchema },
      },
    },
    async request => {
      const user = await userWithPassword(request, request.body);
      if (!user.active) {
        throw new HttpError(401, 'deactivated');
      }
      return openSession(app, user);
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get a new access token',
        body: renewalSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => renewSession(app, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Revoke a refresh token and its access tokens',
        body: renewalSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await deleteSession(app.db, fingerprint(body.refreshToken));
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    },
    async request => request.caller,
  );
}
