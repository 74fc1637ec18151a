import type { Access } from '@guaya/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Caller } from '../accounts/queries';
import type { Clock } from '../clock';
import type { Database } from '../database/db';
import type { Settings } from '../settings';
import type { AccountQueues } from './AccountQueues';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    db: Database;
    writeQueues: AccountQueues;
    clock: Clock;
    hashPassword(password: string): Promise<string>;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Who may call the route. The default is `signedIn`. */
    access?: Access | Access[];
    /** Takes or gives megabytes, so an account gets few at a time. Needs its `bodyLimit`. */
    heavy?: boolean;
    /** Waits for news, so it takes no place among the account's reads. */
    held?: boolean;
  }
}
