import { cannedAdvisor } from '../../dev/server/cannedAdvisor';
import { wednesday } from '../support/appointments';
import { newAdmin, newOwner, PASSWORD } from '../support/builders';
import { moveTo } from '../support/orders';
import { SECRETS } from '../support/routes/values';
import { World } from '../support/routes/World';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ advisorModel: cannedAdvisor });
let made;

/** Makes one of every record, delivers the order, then deletes an account. */
async function deleteAccountOf(name) {
  made = await new World(server).makeEverything();
  await moveTo(made.admin, made.order, 'delivered');
  await made[name].delete('/me', { password: PASSWORD });
}

async function tablesHolding(text) {
  const tables = await server.db.all(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const holding = [];
  for (const { tablename } of tables) {
    if (
      await server.db.run(
        `SELECT FROM ${tablename} t WHERE strpos(t::text, $1) > 0`,
        [text],
      )
    ) {
      holding.push(tablename);
    }
  }
  return holding;
}

describe('after an admin deletes their account', () => {
  beforeAll(() => deleteAccountOf('admin'));

  test('the workshop is out of the directory', async () => {
    expect(
      (await made.otherOwner.try('GET', `/workshops/${made.workshop.id}`))
        .status,
    ).toBe(404);
  });

  test('its team is deactivated', async () => {
    expect((await made.mechanic.try('GET', '/me')).body.code).toBe(
      'deactivated',
    );
  });

  test('its appointments are cancelled', async () => {
    expect(
      (await made.owner.get(`/appointments/${made.request.id}`)).status,
    ).toBe('cancelled');
  });

  test("its customers' phones are in no table", async () => {
    expect(await tablesHolding(made.customer.phone)).toEqual([]);
  });

  test.each(['media', 'inventory_items', 'suppliers'])(
    'it has nothing left in %s',
    async table => {
      expect(await tablesHolding(made.workshop.id)).not.toContain(table);
    },
  );

  test("its phone, which may be the admin's own, is erased", async () => {
    expect(
      await server.db.one('SELECT phone FROM workshops WHERE id = $1', [
        made.workshop.id,
      ]),
    ).toEqual({ phone: '' });
  });

  test('owners keep the records of its work', async () => {
    const { items } = await made.owner.get(
      `/motorcycles/${made.motorcycle.id}/records`,
    );
    expect(items.map(({ source }) => source)).toContain('workshop');
  });
});

describe('after an owner deletes their account', () => {
  beforeAll(() => deleteAccountOf('owner'));

  test.each(['email', 'id'])('their %s is in no table', async field => {
    expect(await tablesHolding(made.owner.user[field])).toEqual([]);
  });

  test.each(['motorcycle', 'record', 'inquiry'])(
    'their %s is in no table',
    async name => {
      expect(await tablesHolding(made[name].id)).toEqual([]);
    },
  );

  test("the workshop's income is unchanged", async () => {
    expect((await made.admin.get('/dashboard')).incomeToday).toBe(
      made.order.total,
    );
  });

  test('the workshop keeps its own customer record', async () => {
    expect((await made.admin.get(`/customers/${made.customer.id}`)).name).toBe(
      SECRETS.workshop,
    );
  });

  test('their upcoming appointments are cancelled', async () => {
    expect(
      (await made.admin.get(`/appointments/${made.request.id}`)).status,
    ).toBe('cancelled');
  });
});

test("a deleted mechanic's orders stay, unassigned", async () => {
  await deleteAccountOf('mechanic');
  expect(
    (await made.admin.get(`/orders/${made.order.id}`)).mechanicId,
  ).toBeNull();
});

test('an owner who was booked from an inquiry can delete their account', async () => {
  const [admin, owner] = await Promise.all([
    newAdmin(server),
    newOwner(server),
  ]);
  const { id } = await owner.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: 'Hola',
  });
  await admin.post(`/inquiries/${id}/appointments`, {
    start: wednesday('09:00'),
    reason: 'Frenos',
  });

  expect(
    (await owner.try('DELETE', '/me', { password: PASSWORD })).status,
  ).toBe(204);
});
