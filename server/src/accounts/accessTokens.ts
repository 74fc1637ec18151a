import jwt from '@fastify/jwt';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../http/types';

const accessTokenSchema = z.object({
  userId: z.string(),
  sessionId: z.string(),
});
type AccessToken = z.output<typeof accessTokenSchema>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Null when it is missing, expired or forged. Its session may have ended. */
    token: AccessToken | null;
  }
}

export function signAccessToken(app: App, token: AccessToken): string {
  return app.jwt.sign(token);
}

function tokenIn(request: FastifyRequest): AccessToken | null {
  const { lookupToken, verify } = request.server.jwt;
  try {
    return accessTokenSchema.parse(verify(lookupToken(request)));
  } catch {
    return null;
  }
}

/** Sets `request.token`. */
export async function readAccessTokens(app: App): Promise<void> {
  await app.register(jwt, {
    secret: app.settings.TOKEN_SECRET,
    sign: { expiresIn: '15m' },
  });
  app.decorateRequest('token', null);
  app.addHook('onRequest', async request => {
    request.token = tokenIn(request);
  });
}
