import { HEAVY_REQUESTS } from '../../server/src/http/turns';
import { runOperatorCommand } from '../../server/src/profile/operator';
import { devSettings } from '../../dev/server/settings';
import {
  newAdmin,
  newCustomer,
  newOwner,
  PASSWORD,
  stranger,
} from '../support/builders';
import { newLuz } from '../support/customers';
import { untilAWriteWaits, whileLocked } from '../support/locks';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { TRUST_PROXY: '127.0.0.1' } });

const times = (count, send) => Array.from({ length: count }, (_, n) => send(n));

describe('wrong passwords', () => {
  let email;
  const signInFrom = (address, password) =>
    stranger(server).try(
      'POST',
      '/auth/login',
      { email, password },
      { 'x-forwarded-for': address },
    );
  const guessFrom = (count, addressOf) =>
    Promise.all(times(count, n => signInFrom(addressOf(n), 'a guess')));

  beforeEach(async () => {
    ({ email } = (await newOwner(server)).user);
  });

  test('from one address do not lock the owner out of another', async () => {
    await guessFrom(60, () => '203.0.113.7');

    expect((await signInFrom('198.51.100.9', PASSWORD)).status).toBe(200);
  });

  test('from many addresses stop at fifty', async () => {
    await guessFrom(50, n => `203.0.113.${n}`);

    expect((await signInFrom('198.51.100.9', 'a guess')).status).toBe(429);
  });

  test('from one IPv6 /64 count together', async () => {
    await guessFrom(10, n => `2001:db8:0:1::${n}`);

    expect((await signInFrom('2001:db8:0:1:ffff::1', 'a guess')).status).toBe(
      429,
    );
  });
});

test.each(['1', 'true', 'yes'])(
  'TRUST_PROXY=%s is refused at start',
  TRUST_PROXY => {
    expect(() => devSettings({ TRUST_PROXY })).toThrow(
      "TRUST_PROXY: must be the proxies' addresses",
    );
  },
);

describe('the rate limit counts', () => {
  let strict;

  beforeAll(async () => {
    strict = await server.another({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
  });

  test.each([
    ['a request that is forbidden', newOwner, '/customers', 403],
    ['a request for no route', newOwner, '/nowhere', 404],
    ['a request without a token', stranger, '/me', 401],
  ])('%s', async (_, newActor, path, status) => {
    const actor = await newActor(strict);

    const replies = [
      await actor.try('GET', path),
      await actor.try('GET', path),
    ];

    expect(replies.map(reply => reply.status)).toEqual([status, 429]);
  });
});

describe('while one workshop is busy', () => {
  const ROOM = HEAVY_REQUESTS.running + HEAVY_REQUESTS.waiting;
  const importOne = staff =>
    staff.try('POST', '/inventory/import', { rows: [{ name: 'Bujía' }] });
  let busy, other, burst;

  beforeEach(async () => {
    [busy, other] = await Promise.all([newAdmin(server), newAdmin(server)]);
  });

  afterEach(() => Promise.all(burst));

  test('its imports beyond the queue get 429, and the rest go through', async () => {
    await whileLocked(server, busy, () => {
      burst = times(ROOM + 1, () => importOne(busy));
      return Promise.race(burst);
    });

    const statuses = (await Promise.all(burst)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...times(ROOM, () => 200), 429]);
  });

  test('its full queue does not stop another from importing', async () => {
    const reply = await whileLocked(server, busy, async () => {
      burst = times(ROOM + 1, () => importOne(busy));
      await Promise.race(burst);
      return importOne(other);
    });

    expect(reply.status).toBe(200);
  });

  test('its waiting writes leave the connections to others', async () => {
    const customer = await whileLocked(server, busy, async () => {
      burst = times(30, () => newLuz(busy));
      await untilAWriteWaits(server);
      return newCustomer(other);
    });

    expect(customer).toHaveProperty('id');
  });
});

describe('a book at its limit', () => {
  let admin, customer;

  beforeEach(async () => {
    admin = await newAdmin(server);
    customer = await newCustomer(admin);
    await server.db.run(
      'UPDATE book_sizes SET max_records = 2 WHERE workshop_id = $1',
      [admin.workshop.id],
    );
  });

  test('takes nobody else', async () => {
    await expect(newLuz(admin)).rejects.toThrow('bookFull');
  });

  test('has room again once someone is erased', async () => {
    await admin.delete(`/customers/${customer.id}`);

    expect(await newLuz(admin)).toHaveProperty('id');
  });
});

describe('a workshop that the operator unlisted', () => {
  let admin;

  beforeEach(async () => {
    admin = await newAdmin(server);
    await runOperatorCommand(server.db, ['unlist', admin.workshop.id]);
  });

  test('is out of the directory', async () => {
    const owner = await newOwner(server);

    expect(
      (await owner.try('GET', `/workshops/${admin.workshop.id}`)).status,
    ).toBe(404);
  });

  test('cannot list itself', async () => {
    const reply = await admin.try('PUT', '/workshop', { listed: true });

    expect(reply.body.fields).toEqual({ listed: 'unlistedByOperator' });
  });

  test('can once the operator allows it', async () => {
    await runOperatorCommand(server.db, ['allow-listing', admin.user.email]);

    expect((await admin.put('/workshop', { listed: true })).listed).toBe(true);
  });
});
