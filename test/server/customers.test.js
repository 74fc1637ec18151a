import { randomUUID } from 'node:crypto';
import { newAdmin, newCustomer, newMechanic } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const LUZ = { name: 'Luz Peña', phone: '300 555 0111', consent: true };
const BOXER = { plate: 'kdt-40f', brand: 'Bajaj', model: 'Boxer CT 100' };
const NKD = { plate: 'ABC12D', brand: 'AKT', model: 'NKD 125' };

let admin;
let jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin, { nationalId: '1020304050' });
});

const registerLuz = (fields, staff = admin) =>
  staff.try('POST', '/customers', { ...LUZ, ...fields });
const edit = (customer, fields) =>
  admin.try('PUT', `/customers/${customer.id}`, { ...customer, ...fields });

/** Sends six registrations at once, through two servers. */
async function race(fields) {
  const elsewhere = admin.at((await server.another()).url);
  const replies = await Promise.all(
    [admin, elsewhere, admin, elsewhere, admin, elsewhere].map(staff =>
      registerLuz(fields, staff),
    ),
  );
  return replies.map(({ status }) => status).sort();
}

describe('registering', () => {
  test('stores the customer and the motorcycle tidily', async () => {
    const reply = await registerLuz({
      name: ' Luz   Peña ',
      nationalId: '43.555.111',
      motorcycles: [{ ...NKD, plate: 'abc 12d', currentKm: '12.600' }],
    });
    expect(await admin.get(`/customers/${reply.body.id}`)).toMatchObject({
      name: 'Luz Peña',
      phone: '+573005550111',
      documentType: 'CC',
      nationalId: '43555111',
      motorcycles: [{ plate: 'ABC12D', currentKm: 12_600, linked: false }],
    });
  });

  test('answers with whose customer and whose motorcycle each is', () => {
    expect(jose).toMatchObject({
      workshopId: admin.user.workshopId,
      motorcycles: [{ customerId: jose.id }],
    });
  });

  test('needs no motorcycle', async () => {
    expect(await registerLuz()).toMatchObject({
      status: 201,
      body: { motorcycles: [] },
    });
  });

  test('needs only a name and a plate', async () => {
    const reply = await registerLuz({
      phone: undefined,
      motorcycles: [{ plate: 'QWE45G' }],
    });

    expect(reply).toMatchObject({
      status: 201,
      body: {
        phone: null,
        motorcycles: [{ plate: 'QWE45G', brand: null, model: null }],
      },
    });
  });

  test('refuses a name alone', async () => {
    expect(await registerLuz({ phone: undefined })).toMatchObject({
      status: 400,
      body: { fields: { phone: 'phoneOrPlateMissing' } },
    });
  });

  test('allows a CE with the number of someone’s CC', async () => {
    const reply = await registerLuz({
      documentType: 'CE',
      nationalId: jose.nationalId,
    });

    expect(reply.status).toBe(201);
  });

  test('refuses a NIT with the number of someone’s CC', async () => {
    const reply = await registerLuz({
      documentType: 'NIT',
      nationalId: jose.nationalId,
    });

    expect(reply.body.code).toBe('documentTaken');
  });

  test('records who took the consent, and when', async () => {
    const mechanic = await newMechanic(admin, { canCreateOrders: true });
    const { body: luz } = await registerLuz({}, mechanic);
    expect(await admin.get(`/customers/${luz.id}/consent`)).toEqual({
      recordedBy: 'Wilmer Cano',
      recordedAt: luz.createdAt,
    });
  });

  test('allows a phone that another customer has', async () => {
    expect((await registerLuz({ phone: jose.phone })).status).toBe(201);
  });

  test('refuses a document in the book, naming who has it', async () => {
    expect(await registerLuz({ nationalId: '1.020.304.050' })).toMatchObject({
      status: 409,
      body: {
        fields: { nationalId: 'documentTaken' },
        details: { customerId: jose.id, name: jose.name },
      },
    });
  });

  test('refuses a plate in the book, marking that motorcycle', async () => {
    expect(await registerLuz({ motorcycles: [NKD, BOXER] })).toMatchObject({
      status: 409,
      body: {
        fields: { 'motorcycles.1.plate': 'plateInBook' },
        details: { customerId: jose.id },
      },
    });
  });

  test('saves nothing when one motorcycle is refused', async () => {
    const id = randomUUID();
    await registerLuz({ id, motorcycles: [NKD, BOXER] });
    expect((await admin.try('GET', `/customers/${id}`)).status).toBe(404);
  });

  test('allows a document and a plate that another workshop has', async () => {
    const reply = await registerLuz(
      { nationalId: jose.nationalId, motorcycles: [BOXER] },
      await newAdmin(server),
    );
    expect(reply.status).toBe(201);
  });

  test('twice with one id gives the first result', async () => {
    const fields = { id: randomUUID(), motorcycles: [NKD] };
    const first = await registerLuz(fields);
    expect(await registerLuz(fields)).toEqual(first);
  });

  test('with the id of another workshop’s customer reveals nothing', async () => {
    const reply = await registerLuz({ id: jose.id }, await newAdmin(server));
    expect(reply).toMatchObject({ status: 409, body: { code: 'idTaken' } });
  });

  test('one document many times at once lets one through', async () => {
    expect(await race({ nationalId: '43555111' })).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
  });

  test('one plate many times at once lets one through', async () => {
    expect(await race({ motorcycles: [NKD] })).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
  });
});

describe('editing a customer', () => {
  test('changes their details and raises the version', async () => {
    const { body } = await edit(jose, { phone: '320 555 0100' });
    expect(body).toMatchObject({ phone: '+573205550100', version: 2 });
  });

  test('may clear the phone of someone with a motorcycle', async () => {
    expect((await edit(jose, { phone: null })).body.phone).toBeNull();
  });

  test('cannot clear the only phone of someone without one', async () => {
    const { body: luz } = await registerLuz();

    expect(await edit(luz, { phone: null })).toMatchObject({
      status: 422,
      body: { fields: { phone: 'phoneOrPlateMissing' } },
    });
  });

  test('from an old version is refused', async () => {
    await edit(jose, { notes: 'Paga con Nequi' });
    expect(await edit(jose, { notes: 'Madruga' })).toMatchObject({
      status: 409,
      body: { code: 'staleVersion' },
    });
  });

  test('cannot take another customer’s document', async () => {
    const { body: luz } = await registerLuz();
    expect(await edit(luz, { nationalId: jose.nationalId })).toMatchObject({
      status: 409,
      body: { code: 'documentTaken' },
    });
  });
});
