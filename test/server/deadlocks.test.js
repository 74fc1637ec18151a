import { setTimeout as pause } from 'node:timers/promises';
import { deleteAccount } from '../../server/src/profile/deletion';
import {
  newOtherRider,
  newRequest,
  newRider,
  wednesday,
} from '../support/appointments';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
  PASSWORD,
} from '../support/builders';
import { untilAWriteWaits, whileLocked } from '../support/locks';
import { part } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const SLOWED_TABLES = [
  'appointments',
  'inquiries',
  'inventory_items',
  'notices',
  'order_lines',
  'workshops',
];
let urls, admin, rider;

// A pause after each row keeps two transactions open together, so that a wrong order shows.
beforeAll(async () => {
  urls = [server.url, (await server.another()).url];
  await server.db.run(
    `CREATE FUNCTION pause() RETURNS trigger LANGUAGE plpgsql
     AS 'BEGIN PERFORM pg_sleep(0.03); RETURN NULL; END'`,
  );
  for (const table of SLOWED_TABLES) {
    await server.db.run(
      `CREATE TRIGGER pause AFTER INSERT OR UPDATE OR DELETE ON ${table}
       FOR EACH ROW EXECUTE FUNCTION pause()`,
    );
  }
});

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAdmin(server), newRider(server)]);
});

const MID_WRITE = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`;

/** Sends the others through the second server once the first is half done. Answers with the 5xx replies. */
async function faultsOf(first, ...others) {
  const send = (url, [actor, ...request]) => actor.at(url).try(...request);
  const firstReply = send(urls[0], first);
  let isAnswered = false;
  while (!isAnswered && !(await server.db.run(MID_WRITE))) {
    isAnswered = await Promise.race([
      firstReply.then(() => true),
      pause(2, false),
    ]);
  }
  const replies = await Promise.all([
    firstReply,
    ...others.map(call => send(urls[1], call)),
  ]);
  return replies.filter(({ status }) => status >= 500);
}

const confirmation = (staff, { id }) => [
  staff,
  'POST',
  `/appointments/${id}/confirm`,
];
const deletion = user => [user, 'DELETE', '/me', { password: PASSWORD }];
const inquiryFields = () => ({
  workshopId: admin.workshop.id,
  message: '¿Tienen llantas?',
});

test('two workshops confirm two riders who each asked both', async () => {
  const [rival, other] = await Promise.all([
    newAdmin(server),
    newOtherRider(server),
  ]);
  const start = wednesday('09:00');
  const [first, second] = await Promise.all([
    newRequest(rider, admin, start),
    newRequest(other, rival, start),
    newRequest(other, admin, start),
    newRequest(rider, rival, start),
  ]);

  expect(
    await faultsOf(confirmation(admin, first), confirmation(rival, second)),
  ).toEqual([]);
});

describe('with a request and an inquiry waiting', () => {
  let request, inquiry;
  const message = author => [
    author,
    'POST',
    `/inquiries/${inquiry.id}/messages`,
    { text: 'Hola' },
  ];

  beforeEach(async () => {
    request = await newRequest(rider, admin, wednesday('09:00'));
    inquiry = await rider.post('/inquiries', inquiryFields());
  });

  test('the rider deletes their account as the workshop reschedules', async () => {
    const reschedule = [
      admin,
      'POST',
      `/appointments/${request.id}/reschedule`,
      { start: wednesday('10:00'), agreed: true },
    ];

    expect(await faultsOf(reschedule, deletion(rider))).toEqual([]);
  });

  test('the rider deletes their account as the workshop replies', async () => {
    expect(await faultsOf(message(admin), deletion(rider))).toEqual([]);
  });

  test('the rider deletes the motorcycle as the workshop confirms', async () => {
    const removal = [rider, 'DELETE', `/motorcycles/${rider.motorcycle.id}`];

    expect(await faultsOf(confirmation(admin, request), removal)).toEqual([]);
  });

  test('the admin deletes their account as the rider writes', async () => {
    expect(await faultsOf(deletion(admin), message(rider))).toEqual([]);
  });
});

test('an item is deleted, delivered and imported at once', async () => {
  const items = [
    await newItem(admin),
    await newItem(admin, { sku: 'BUJ-1', name: 'Bujía' }),
  ];
  const order = await newOrder(admin, await newCustomer(admin), {
    lines: items.map(item => part(item, 1)),
  });
  const rows = items.map(({ sku, name }) => ({ sku, name, qty: 9 }));

  expect(
    await faultsOf(
      [admin, 'DELETE', `/inventory/${items[0].id}`],
      [admin, 'POST', `/orders/${order.id}/status`, { status: 'delivered' }],
      [admin, 'POST', '/inventory/import', { rows }],
    ),
  ).toEqual([]);
});

describe('a write that is under way', () => {
  async function sendWhileDeleting(leaver, send) {
    let reply;
    await whileLocked(server, leaver, async db => {
      reply = send();
      await untilAWriteWaits(server);
      await deleteAccount(db, leaver.user, server.now);
    });
    return reply;
  }

  test('gets 401 when its user is deleted', async () => {
    const reply = await sendWhileDeleting(rider, () =>
      rider.try('POST', '/inquiries', inquiryFields()),
    );

    expect(reply.status).toBe(401);
  });

  test('leaves no inquiry in a workshop that closes', async () => {
    await sendWhileDeleting(admin, () =>
      rider.try('POST', '/inquiries', inquiryFields()),
    );

    expect((await rider.get('/inquiries')).items).toEqual([]);
  });

  test('leaves no item in a workshop that closes', async () => {
    const mechanic = await newMechanic(admin, { canEditInventory: true });

    await expect(
      sendWhileDeleting(admin, () => newItem(mechanic)),
    ).rejects.toThrow('deactivated');
  });
});

test("a rider who waits for one busy workshop does not hold up their other workshop's writes", async () => {
  const other = await newAdmin(server);
  await newRequest(rider, admin, wednesday('09:00'));
  await newRequest(rider, other, wednesday('10:00'));
  const [free, busy] = [admin, other].sort((a, b) =>
    a.workshop.id < b.workshop.id ? -1 : 1,
  );
  let waiting;

  const customer = await whileLocked(server, busy, async () => {
    waiting = rider.put('/me', { name: 'Camila Ruiz' });
    await untilAWriteWaits(server);
    return newCustomer(free);
  });

  await waiting;
  expect(customer).toHaveProperty('id');
});
