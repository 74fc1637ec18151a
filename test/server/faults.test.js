import { randomUUID } from 'node:crypto';
import { administer, databaseName } from '../../dev/server/databases';
import { DatabaseOutage } from '../../server/src/database/errors';
import { deleteExpiredRows } from '../../server/src/housekeeping';
import {
  newAdmin,
  newCustomer,
  newMotorcycle,
  newOwner,
  PASSWORD,
  stranger,
} from '../support/builders';
import { setUpServer } from '../support/testServer';

const logLines = [];
const server = setUpServer({
  logStream: { write: line => logLines.push(line) },
});

describe('when the database goes away', () => {
  async function duringAnOutage(work) {
    const name = databaseName(server.databaseUrl);
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await administer(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    try {
      return await work();
    } finally {
      await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    }
  }

  test('the health check answers 503', async () => {
    const reply = await duringAnOutage(() =>
      stranger(server).try('GET', '/health'),
    );
    expect(reply.status).toBe(503);
  });

  test('a signed-in request gets 503, and not 401', async () => {
    const owner = await newOwner(server);
    const reply = await duringAnOutage(() => owner.try('GET', '/me'));
    expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });

  test('a transaction under way fails as an outage', async () => {
    await expect(
      server.db.transaction(db => duringAnOutage(() => db.run('SELECT 1'))),
    ).rejects.toThrow(DatabaseOutage);
  });

  test('the server recovers by itself', async () => {
    const admin = await newAdmin(server);
    await duringAnOutage(() => admin.try('GET', '/me'));
    expect(await newCustomer(admin)).toHaveProperty('id');
  });
});

describe('limits', () => {
  test('a statement may run for ten seconds', async () => {
    expect(await server.db.one('SHOW statement_timeout')).toEqual({
      statementTimeout: '10s',
    });
  });

  test('a body over 256 KB gets 413', async () => {
    const reply = await stranger(server).try('POST', '/auth/login', {
      email: 'a'.repeat(300_000),
    });
    expect(reply).toMatchObject({
      status: 413,
      body: { code: 'bodyTooLarge' },
    });
  });

  describe('once a user is past the rate', () => {
    let url, hasty;

    beforeAll(async () => {
      ({ url } = await server.another({ env: { RATE_LIMIT_PER_MINUTE: '1' } }));
      hasty = (await newOwner(server)).at(url);
      await hasty.get('/me');
    });

    test('they get 429', async () => {
      expect(await hasty.try('GET', '/me')).toMatchObject({
        status: 429,
        body: { code: 'tooManyRequests' },
      });
    });

    test('another user does not', async () => {
      const calm = (await newOwner(server)).at(url);

      expect((await calm.try('GET', '/me')).status).toBe(200);
    });
  });

  test('an address past the rate of sign-ups gets 429', async () => {
    const strict = await server.another({
      env: { AUTH_RATE_LIMIT_PER_MINUTE: '1' },
    });
    await newOwner(strict);
    await expect(newOwner(strict)).rejects.toThrow('429');
  });
});

test('a write repeated under its Idempotency-Key changes nothing', async () => {
  const owner = await newOwner(server);
  const headers = { 'idempotency-key': randomUUID() };
  const { email, phone } = owner.user;
  await owner.try('PUT', '/me', { name: 'First', email, phone }, headers);
  await owner.try('PUT', '/me', { name: 'Second', email, phone }, headers);
  expect((await owner.get('/me')).name).toBe('First');
});

test('housekeeping drops a session that has lapsed', async () => {
  const owner = await newOwner(server);
  await deleteExpiredRows(server.db, new Date('2027-06-01'));
  expect((await owner.try('GET', '/me')).status).toBe(401);
});

test('the log names routes, and holds no secret or personal data', async () => {
  const admin = await newAdmin(server);
  await newCustomer(admin, { nationalId: '1020304050' });
  await admin.get('/customers?q=munoz');
  const { accessToken, refreshToken, user } = admin.signedIn;
  const log = logLines.join('');
  const secrets = [
    PASSWORD,
    accessToken,
    refreshToken,
    user.email,
    'munoz',
    '1020304050',
  ];
  expect(log).toContain('"route":"/customers"');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

test('no answer may be kept in an HTTP cache', async () => {
  const { headers } = await server.app.inject('/health');
  expect(headers['cache-control']).toBe('no-store');
});

test('housekeeping leaves alone a table that it was not told of', async () => {
  const owner = await newOwner(server);
  await newMotorcycle(owner);
  await server.db.run(
    "ALTER TABLE motorcycles ADD COLUMN expires_at timestamptz DEFAULT '2020-01-01'",
  );

  await deleteExpiredRows(server.db, server.now);

  expect((await owner.get('/motorcycles')).items).toHaveLength(1);
});
