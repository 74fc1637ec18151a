import { MAX_FLEET_SIZE } from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import { newAdmin, newCustomer } from '../support/builders';
import { motorcyclePath, newLuz, motorcycleRefOf } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const BOXER = { plate: 'KDT40F', brand: 'Bajaj', model: 'Boxer CT 100' };
const NKD = { plate: 'ABC12D', brand: 'AKT', model: 'NKD 125' };

let admin;
let jose;
let luz;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin, {
    motorcycles: [{ ...BOXER, color: 'Negro', currentKm: 9_000 }],
  });
  luz = await newLuz(admin);
});

const addTo = (customer, motorcycle) =>
  admin.try('POST', `/customers/${customer.id}/motorcycles`, motorcycle);
const editBoxer = fields =>
  admin.try('PUT', motorcyclePath(jose), { ...jose.motorcycles[0], ...fields });
const sellTo = ({ id }) =>
  admin.try('POST', `${motorcyclePath(jose)}/transfer`, { toCustomerId: id });

async function platesOf({ id }) {
  const { motorcycles } = await admin.get(`/customers/${id}`);
  return motorcycles.map(({ plate }) => plate);
}

describe('adding a motorcycle', () => {
  test('twice with one id adds it once', async () => {
    const motorcycle = { ...NKD, id: randomUUID() };
    await addTo(jose, motorcycle);
    expect((await addTo(jose, motorcycle)).status).toBe(201);
    expect(await platesOf(jose)).toEqual(['KDT40F', 'ABC12D']);
  });

  test('is refused for a plate in the book', async () => {
    expect(await addTo(luz, BOXER)).toMatchObject({
      status: 409,
      body: { fields: { plate: 'plateInBook' } },
    });
  });

  test('is refused for a fleet that is full', async () => {
    const motorcycles = Array.from({ length: MAX_FLEET_SIZE }, (_, index) => ({
      ...NKD,
      plate: `FLT${100 + index}`,
    }));
    const company = await newCustomer(admin, { motorcycles });
    expect((await addTo(company, NKD)).body.code).toBe('fleetTooLarge');
  });
});

describe('editing a motorcycle', () => {
  test('corrects its plate', async () => {
    await editBoxer({ plate: 'KDT41F' });
    expect(await platesOf(jose)).toEqual(['KDT41F']);
  });

  test('cannot take another motorcycle’s plate', async () => {
    await addTo(luz, NKD);
    expect((await editBoxer(NKD)).body.code).toBe('plateInBook');
  });

  test('from an old version is refused', async () => {
    await editBoxer({ color: 'Rojo' });
    expect((await editBoxer({ color: 'Azul' })).body.code).toBe('staleVersion');
  });
});

describe('removing a motorcycle', () => {
  test('takes it off its customer', async () => {
    await admin.delete(motorcyclePath(jose));
    expect(await platesOf(jose)).toEqual([]);
  });

  test('frees its plate', async () => {
    await admin.delete(motorcyclePath(jose));
    expect((await addTo(luz, BOXER)).status).toBe(201);
  });
});

describe('a transfer', () => {
  test('takes the motorcycle from the seller', async () => {
    await sellTo(luz);

    expect(await platesOf(jose)).toEqual([]);
  });

  test('gives it to the buyer', async () => {
    await sellTo(luz);

    expect(await platesOf(luz)).toEqual(['KDT40F']);
  });

  test('to the seller is refused', async () => {
    expect((await sellTo(jose)).body.code).toBe('alreadyTheirs');
  });

  test('to another workshop’s customer is refused', async () => {
    const foreigner = await newLuz(await newAdmin(server));
    expect((await sellTo(foreigner)).status).toBe(404);
  });

  test('to two buyers at once lets one through', async () => {
    const buyers = [luz, await newLuz(admin, { name: 'Yeison Vásquez' })];
    const replies = await Promise.all(buyers.map(sellTo));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  });
});

describe('taking a motorcycle over from its seller', () => {
  const bought = fields => ({
    ...BOXER,
    takesOver: motorcycleRefOf(jose),
    ...fields,
  });

  test('while registering the buyer keeps its record', async () => {
    const buyer = await newLuz(admin, { motorcycles: [bought()] });
    expect(buyer.motorcycles[0].id).toBe(jose.motorcycles[0].id);
  });

  test('takes what was typed and keeps what was left blank', async () => {
    const { body } = await addTo(luz, bought({ currentKm: 15_000 }));
    expect(body).toMatchObject({ color: 'Negro', currentKm: 15_000 });
  });

  test('is refused once it has been sold to someone else', async () => {
    await sellTo(await newLuz(admin, { name: 'Yeison Vásquez' }));
    expect(await addTo(luz, bought())).toMatchObject({
      status: 409,
      body: { details: { name: 'Yeison Vásquez' } },
    });
  });

  test('cannot reach into another workshop', async () => {
    await newLuz(await newAdmin(server), { motorcycles: [bought()] });
    expect(await platesOf(jose)).toEqual(['KDT40F']);
  });
});
