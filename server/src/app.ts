import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { readAccessTokens } from './accounts/accessTokens';
import type { PasswordHasher } from './accounts/passwords';
import type { AdvisorModel } from './advisor/model';
import type { Clock } from './clock';
import { databaseOn } from './database/db';
import { scheduleHousekeeping } from './housekeeping';
import { guardRoutes } from './http/access';
import { AccountQueues } from './http/AccountQueues';
import { requireAppVersion } from './http/appVersion';
import { answerErrors } from './http/errors';
import { keepAnswersLean } from './http/leanAnswers';
import { loggerFor, type LogStream } from './http/logging';
import { describeRoutes } from './http/openapi';
import { limitRates } from './http/rateLimits';
import { serializeWithZod } from './http/serialization';
import { takeTurns } from './http/turns';
import type { App } from './http/types';
import { validateWithZod } from './http/validation';
import { WRITES } from './http/writes';
import { addRoutes } from './routes';
import type { Settings } from './settings';

export interface AppParts {
  settings: Settings;
  pool: Pool;
  clock: Clock;
  hashPassword: PasswordHasher;
  /** Null when no model is configured. */
  advisorModel: AdvisorModel | null;
  /** Where JSON log lines go. Nothing is logged without it. */
  logStream?: LogStream;
}

export async function buildApp(parts: AppParts): Promise<App> {
  const { settings } = parts;
  const app = Fastify({
    logger: loggerFor(parts.logStream),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: 256 * 1024,
    requestTimeout: 120_000,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('settings', settings);
  app.decorate('db', databaseOn(parts.pool));
  app.decorate('writeQueues', new AccountQueues(WRITES));
  app.decorate('clock', parts.clock);
  app.decorate('hashPassword', parts.hashPassword);
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializeWithZod);
  answerErrors(app);

  await keepAnswersLean(app);
  await readAccessTokens(app);
  await limitRates(app);
  requireAppVersion(app, settings.MIN_APP_VERSION);
  guardRoutes(app);
  takeTurns(app);
  await describeRoutes(app);

  addRoutes(app, parts);
  scheduleHousekeeping(app);
  return app;
}
