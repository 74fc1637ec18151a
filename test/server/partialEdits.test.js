import {
  newAdmin,
  newAdminWithoutWorkshop,
  newCustomer,
  newItem,
  newMotorcycle,
  newOrder,
  newOwner,
} from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { tryToEdit } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let admin, owner, jose;

beforeAll(async () => {
  admin = await newAdmin(server);
  owner = await newOwner(server);
  jose = await newCustomer(admin, {
    documentType: 'CE',
    nationalId: '102030',
    address: 'Calle 33 # 65-20',
    motorcycles: [
      {
        plate: 'KDT40F',
        brand: 'AKT',
        model: 'NKD',
        year: 2020,
        color: 'Roja',
      },
    ],
  });
});

const at = (folder, { id }) => `${folder}/${id}`;

async function ownMotorcyclePath(plate) {
  return at(
    '/motorcycles',
    await newMotorcycle(owner, { plate, lastInspectionDate: '2026-06-01' }),
  );
}

const RECORDS = {
  customer: async () => [admin, at('/customers', jose)],
  order: async () => [
    admin,
    at(
      '/orders',
      await newOrder(admin, jose, {
        isOilChange: true,
        deposit: 20_000,
        promisedOn: '2027-02-05',
      }),
    ),
  ],
  item: async () => [admin, at('/inventory', await newItem(admin))],
  supplier: async () => [
    admin,
    at(
      '/suppliers',
      await admin.post('/suppliers', { name: 'La Corona', contact: 'Nubia' }),
    ),
  ],
  motorcycle: async () => [owner, await ownMotorcyclePath('AAA11A')],
  async 'service record'() {
    const records = `${await ownMotorcyclePath('BBB22B')}/records`;
    return [
      owner,
      at(
        records,
        await owner.post(records, {
          type: 'oil',
          date: '2027-01-05',
          km: 9_900,
          cost: 45_000,
          notes: 'Motul',
        }),
      ),
    ];
  },
  workshop: async () => [admin, '/workshop'],
  profile: async () => [owner, '/me'],
};

test.each(Object.keys(RECORDS))(
  'a PUT of a %s keeps every field that it leaves out',
  async name => {
    const [actor, path] = await RECORDS[name]();
    const before = await actor.get(path);

    const after = await actor.put(path, { version: before.version });

    expect(after).toEqual({ ...before, version: before.version + 1 });
  },
);

test('a PUT of a customer’s motorcycle keeps every field that it leaves out', async () => {
  const [before] = (await admin.get(at('/customers', jose))).motorcycles;

  const after = await admin.put(motorcyclePath(jose), {
    version: before.version,
  });

  expect(after).toEqual({
    ...before,
    customerId: undefined,
    version: before.version + 1,
  });
});

test('null clears a field', async () => {
  const luz = await newLuz(admin, { address: 'Calle 10' });

  const after = await admin.put(at('/customers', luz), {
    address: null,
    version: 1,
  });

  expect(after.address).toBeNull();
});

test('a new document number keeps the type that is left out', async () => {
  const luz = await newLuz(admin, { documentType: 'CE', nationalId: '555' });

  const after = await admin.put(at('/customers', luz), {
    nationalId: '55.566',
    version: 1,
  });

  expect(after).toMatchObject({ documentType: 'CE', nationalId: '55566' });
});

test('creating a workshop still takes its whole profile', async () => {
  const reply = await (
    await newAdminWithoutWorkshop(server)
  ).try('PUT', '/workshop', { name: 'Motos' });

  expect(reply).toMatchObject({
    status: 400,
    body: { fields: { lat: 'locationMissing' } },
  });
});

test('two lines of an order cannot share an id', async () => {
  const order = await newOrder(admin, jose);

  const reply = await tryToEdit(admin, order, {
    lines: [...order.lines, ...order.lines],
  });

  expect(reply.body.fields).toEqual({ lines: 'invalid' });
});
