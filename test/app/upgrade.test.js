import { Runtime } from '@runtime/Runtime';
import { dropDatabase } from '../../dev/server/databases';
import { startServerProcess } from '../../dev/server/serverProcess';
import { fakePhone } from '../fakes/phone';
import adminPhone from '../fixtures/release1/adminPhone.json';
import ownerPhone from '../fixtures/release1/ownerPhone.json';
import { trayOf } from '../support/commands';
import { release1Database } from '../support/release1';

let databaseUrl, upgraded;

beforeAll(async () => {
  const keepSignedIn =
    "UPDATE public.sessions SET expires_at = now() + interval '1 day'";
  databaseUrl = await release1Database(keepSignedIn);
  upgraded = await startServerProcess(databaseUrl);
});

afterAll(async () => {
  await upgraded.kill();
  await dropDatabase(databaseUrl);
});

/** Starts today's app on that storage, and sends what waits. */
async function upgrade({ keychain, stored }) {
  const phone = fakePhone({
    keychain,
    stored: new Map(Object.entries(stored)),
  });
  const runtime = new Runtime(phone.device, { apiUrl: upgraded.url });
  phone.network.online = false;
  const stop = await runtime.start();
  await runtime.outbox.flush();
  const types = trayOf(runtime).map(({ type }) => type);
  phone.network.online = true;
  await runtime.outbox.flush();
  const left = trayOf(runtime);
  stop();
  const get = url => runtime.client.send({ method: 'GET', path: url });
  return { runtime, types, left, get };
}

describe('an admin’s phone from 1.0.0', () => {
  let admin;

  beforeAll(async () => {
    admin = await upgrade(adminPhone);
  });

  test('reads every unsent change, in order', () => {
    expect(admin.types).toEqual([
      'upload',
      'editProfile',
      'editWorkshop',
      'editClosures',
      'editItem',
      'deleteItem',
      'addItem',
      'editSupplier',
      'deleteSupplier',
      'addSupplier',
      'upload',
      'editOrder',
      'editCustomer',
      'editCustomerMotorcycle',
      'addCustomerMotorcycle',
      'registerCustomer',
      'openOrder',
    ]);
  });

  test('has them all accepted', () => {
    expect(admin.left).toEqual([]);
  });

  test.each([
    ['/me', { name: 'Marta Ospina Gil' }],
    [
      '/workshop',
      {
        name: 'Motos La 80',
        opensOnHolidays: false,
        logoKey: expect.any(String),
        signatureKey: expect.any(String),
      },
    ],
    [
      '/inventory',
      {
        items: [
          { name: 'Aceite 20W50', qty: 4, price: 35_000 },
          { name: 'Cadena 428' },
        ],
      },
    ],
    [
      '/suppliers',
      { items: [{ name: 'La Corona SAS' }, { name: 'Motopartes' }] },
    ],
    [
      '/team',
      {
        items: [
          { name: 'Wilmer Cano', permissions: { canCreateOrders: true } },
        ],
      },
    ],
    [
      '/appointments',
      { items: [{ status: 'confirmed', person: { name: 'Camila Torres' } }] },
    ],
    [
      '/customers',
      {
        items: [
          {
            name: 'Camila Torres',
            motorcycles: [{ plate: 'HJK21E', linked: true }],
          },
          {
            phone: '+573205550100',
            nationalId: '1020304050',
            address: 'Calle 33 # 65-20',
            notes: 'Madruga',
            motorcycles: [{ color: 'Negro' }, { plate: 'QWE45G' }],
          },
          { name: 'Luz Peña' },
        ],
      },
    ],
    [
      '/orders',
      {
        items: [
          { number: 3, plate: 'ABC12D', complaint: 'No prende' },
          { number: 2, total: 45_000, receiptKey: expect.any(String) },
          { number: 1, total: 72_000, status: 'delivered' },
        ],
      },
    ],
  ])('finds the old and the new in %s', async (url, expected) => {
    expect(await admin.get(url)).toMatchObject(expected);
  });

  test('reloads its copy of the book', async () => {
    await admin.runtime.book.open();
    await admin.runtime.book.catchUp();

    expect(admin.runtime.book.current.size).toBe(3);
  });
});

describe('an owner’s phone from 1.0.0', () => {
  let owner;

  beforeAll(async () => {
    owner = await upgrade(ownerPhone);
  });

  test('reads every unsent change, in order', () => {
    expect(owner.types).toEqual([
      'deleteMotorcycle',
      'correctMileage',
      'updateMileage',
      'undoMileage',
      'updateMileage',
      'editIntervals',
      'editMotorcycle',
      'editServiceRecord',
      'deleteServiceRecord',
      'addServiceRecord',
      'addMotorcycle',
      'sendInquiry',
      'sendMessage',
    ]);
  });

  test('has them all accepted', () => {
    expect(owner.left).toEqual([]);
  });

  test.each([
    [
      '/motorcycles',
      {
        items: [
          {
            plate: 'HJK21E',
            year: 2023,
            currentKm: 10_200,
            oilIntervalKm: 5_000,
            lastOilKm: 10_200,
          },
          { plate: 'MQR58F' },
        ],
      },
    ],
    [
      '/inquiries',
      {
        items: [
          { message: '¿Instalado?', reply: 'Sí, hay' },
          { message: '¿Abren el sábado?' },
        ],
      },
    ],
    ['/workshops?q=medelin', { items: [{ city: 'Medellín', prices: [] }] }],
    ['/advisor', { messages: [{ text: 'No prende' }, { role: 'assistant' }] }],
  ])('finds the old and the new in %s', async (url, expected) => {
    expect(await owner.get(url)).toMatchObject(expected);
  });

  test('finds the history as it was edited', async () => {
    const [{ id }] = (await owner.get('/motorcycles')).items;

    expect((await owner.get(`/motorcycles/${id}/records`)).items).toMatchObject(
      [{ type: 'oil' }, { notes: 'Pastillas y líquido' }],
    );
  });
});
