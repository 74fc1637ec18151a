import {
  accountFields,
  newAdmin,
  newMechanic,
  PASSWORD,
  stranger,
} from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
  // Every test calls from the same address.
  await server.db.run('DELETE FROM attempts');
});

const newCode = async () => (await admin.post('/team/invites')).code;
const join = (fields, through = server) =>
  stranger(through).try('POST', '/auth/invite/accept', accountFields(fields));

describe('an invite', () => {
  test('makes a mechanic of its workshop, with every permission off', async () => {
    expect((await join({ code: await newCode() })).body.user).toMatchObject({
      role: 'mechanic',
      workshopId: admin.workshop.id,
      permissions: {
        canEditInventory: false,
        canSeeIncome: false,
        canCreateOrders: false,
        canManageAppointments: false,
      },
    });
  });

  test('is accepted however it is cased or spaced', async () => {
    const code = (await newCode()).toLowerCase().replace(/^..../, ' $& - ');
    expect((await join({ code })).status).toBe(201);
  });

  test('works once', async () => {
    const code = await newCode();
    await join({ code });
    expect((await join({ code })).body.fields).toEqual({
      code: 'inviteInvalid',
    });
  });

  test('admits one of several who use it at the same moment', async () => {
    const code = await newCode();
    const replies = await Promise.all([
      join({ code }),
      join({ code }),
      join({ code }),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 422, 422]);
  });

  test('is not spent by an e-mail that is taken', async () => {
    const code = await newCode();
    await join({ code, email: admin.user.email });
    expect((await join({ code })).status).toBe(201);
  });

  test.each([
    ['works until seven days have passed', '2027-02-09T14:59:59Z', 201],
    ['expires then', '2027-02-09T15:00:00Z', 422],
  ])('%s', async (_, instant, status) => {
    const code = await newCode();
    server.now = new Date(instant);
    expect((await join({ code })).status).toBe(status);
  });

  test('stops working once it is revoked', async () => {
    const { id, code } = await admin.post('/team/invites');

    await admin.delete(`/team/invites/${id}`);

    expect((await join({ code })).body.code).toBe('inviteInvalid');
  });

  test('is listed until it is used', async () => {
    const { id } = await admin.post('/team/invites');
    await join({ code: await newCode() });

    expect((await admin.get('/team/invites')).items).toMatchObject([{ id }]);
  });

  test('is refused while fifty others are unused', async () => {
    await Promise.all(Array.from({ length: 50 }, newCode));

    await expect(newCode()).rejects.toThrow('tooManyInvites');
  });

  test('is not stored as it is', async () => {
    const code = await newCode();
    expect(
      JSON.stringify(await server.db.all('SELECT * FROM invites')),
    ).not.toContain(code);
  });
});

describe('after ten wrong codes, shared between two servers', () => {
  let other;

  beforeAll(async () => {
    other = await server.another();
  });
  beforeEach(() =>
    Promise.all(
      Array.from({ length: 10 }, (_, n) =>
        join({ code: 'AAAA2222' }, n % 2 ? server : other),
      ),
    ),
  );

  test('neither checks another, even a right one', async () => {
    const code = await newCode();
    const replies = [await join({ code }), await join({ code }, other)];
    expect(replies.map(reply => reply.status)).toEqual([429, 429]);
  });

  test('joining opens again in fifteen minutes', async () => {
    server.now = new Date('2027-02-02T15:15:00Z');
    expect((await join({ code: await newCode() })).status).toBe(201);
  });
});

describe('a mechanic', () => {
  let mechanic;
  const change = (what, body, by = admin) =>
    by.try('PUT', `/team/${mechanic.user.id}/${what}`, body);
  const addSupplier = () =>
    mechanic.try('POST', '/suppliers', { name: 'El Paisa' });

  beforeEach(async () => {
    mechanic = await newMechanic(admin, { canEditInventory: true });
  });

  test('loses a permission on their next request', async () => {
    await change('permissions', { canEditInventory: false });
    expect((await addSupplier()).status).toBe(403);
  });

  test('keeps the permissions that a change leaves out', async () => {
    expect(
      (await change('permissions', { canSeeIncome: true })).body.permissions,
    ).toEqual({
      canEditInventory: true,
      canSeeIncome: true,
      canCreateOrders: false,
      canManageAppointments: false,
    });
  });

  test('cannot grant themselves a permission', async () => {
    expect(
      (await change('permissions', { canSeeIncome: true }, mechanic)).status,
    ).toBe(403);
  });

  test('cannot invite', async () => {
    expect((await mechanic.try('POST', '/team/invites')).status).toBe(403);
  });

  test('cannot be deactivated by another workshop', async () => {
    expect(
      (await change('active', { active: false }, await newAdmin(server)))
        .status,
    ).toBe(404);
  });

  test('frees their e-mail when the admin removes them', async () => {
    await admin.delete(`/team/${mechanic.user.id}`);

    expect(
      (await join({ code: await newCode(), email: mechanic.user.email }))
        .status,
    ).toBe(201);
  });

  describe('once deactivated', () => {
    const DEACTIVATED = { status: 401, body: { code: 'deactivated' } };

    beforeEach(() => change('active', { active: false }));

    test('is refused on their next request', async () => {
      expect(await mechanic.try('GET', '/inventory')).toMatchObject(
        DEACTIVATED,
      );
    });

    test('cannot renew their token', async () => {
      expect(
        await stranger(server).try('POST', '/auth/refresh', mechanic.signedIn),
      ).toMatchObject(DEACTIVATED);
    });

    test('cannot sign in', async () => {
      const credentials = { email: mechanic.user.email, password: PASSWORD };
      expect(
        await stranger(server).try('POST', '/auth/login', credentials),
      ).toMatchObject(DEACTIVATED);
    });

    async function joinElsewhere(password) {
      const { code } = await (await newAdmin(server)).post('/team/invites');
      return join({ code, email: mechanic.user.email, password });
    }

    const deleteAccount = password =>
      stranger(server).try('POST', '/auth/delete-account', {
        email: mechanic.user.email,
        password,
      });

    test('joins another workshop with the same e-mail and password', async () => {
      expect((await joinElsewhere(PASSWORD)).status).toBe(201);
    });

    test('leaves the old team by joining another', async () => {
      await joinElsewhere(PASSWORD);

      expect((await admin.get('/team')).items).toEqual([]);
    });

    test('cannot have their e-mail taken by someone without the password', async () => {
      expect((await joinElsewhere('otra clave larga')).body.fields).toEqual({
        password: 'formerPasswordNeeded',
      });
    });

    test('deletes their account with its password', async () => {
      await deleteAccount(PASSWORD);

      expect((await admin.get('/team')).items).toEqual([]);
    });

    test('cannot have it deleted by someone without the password', async () => {
      expect((await deleteAccount('a guess')).status).toBe(401);
    });

    test('is listed after the active ones', async () => {
      await newMechanic(admin);
      const { nextCursor } = await admin.get('/team?limit=1');
      expect(
        (await admin.get(`/team?cursor=${nextCursor}`)).items,
      ).toMatchObject([{ id: mechanic.user.id }]);
    });

    test('gets their permissions back when reactivated', async () => {
      await change('active', { active: true });
      expect((await addSupplier()).status).toBe(201);
    });
  });
});

test('an admin cannot deactivate themselves', async () => {
  const reply = await admin.try('PUT', `/team/${admin.user.id}/active`, {
    active: false,
  });
  expect(reply.status).toBe(404);
});
