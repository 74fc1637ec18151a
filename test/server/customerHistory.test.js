import {
  newAdmin,
  newCustomer,
  newMechanic,
  newMotorcycle,
  newOrder,
  newOwner,
} from '../support/builders';
import { linkByCode, motorcyclePath, newLuz } from '../support/customers';
import { moveTo } from '../support/orders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const NKD = { plate: 'ABC12D', brand: 'AKT', model: 'NKD 125' };

let admin;
let jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin, {
    nationalId: '1020304050',
    email: 'jose@example.com',
    address: 'Calle 10 # 5-20',
    notes: 'Paga con Nequi',
  });
});

const bookTomorrow = ({ id }) =>
  admin.post('/agenda', {
    customerId: id,
    start: '2027-02-03T09:00:00-05:00',
    reason: 'Cambio de aceite',
  });

async function namesFound(query) {
  const { items } = await admin.get(`/customers?q=${query}`);
  return items.map(({ name }) => name);
}

describe('merging two records', () => {
  let kept;

  beforeEach(async () => {
    kept = await newCustomer(admin, { name: 'José Muñoz', motorcycles: [NKD] });
  });

  const merge = (fields, staff = admin) =>
    staff.try('POST', `/customers/${kept.id}/merge`, {
      duplicateId: jose.id,
      ...fields,
    });

  test('with 2 and 3 orders gives one customer 5', async () => {
    for (const customer of [kept, kept, jose, jose, jose]) {
      await newOrder(admin, customer);
    }
    await merge();
    const { items } = await admin.get(`/orders?customerId=${kept.id}`);
    expect(items).toHaveLength(5);
  });

  test('keeps every motorcycle', async () => {
    expect((await merge()).body.motorcycles).toMatchObject([
      { plate: 'KDT40F' },
      { plate: 'ABC12D' },
    ]);
  });

  test('leaves one customer to be found', async () => {
    await merge();
    expect(await namesFound('munoz')).toEqual(['José Muñoz']);
  });

  test('fills the kept record’s blanks from the duplicate', async () => {
    expect((await merge()).body).toMatchObject({
      name: 'José Muñoz',
      nationalId: '1020304050',
      email: 'jose@example.com',
    });
  });

  test.each(['3105550142', '3205550100'])(
    'with different phones leaves %s finding them',
    async phone => {
      await admin.put(`/customers/${kept.id}`, {
        phone: '320 555 0100',
        version: 1,
      });

      await merge();

      expect(await namesFound(phone)).toEqual(['José Muñoz']);
    },
  );

  test('with different e-mails loses neither', async () => {
    await admin.put(`/customers/${kept.id}`, {
      email: 'chepe@example.com',
      version: 1,
    });

    expect((await merge()).body).toMatchObject({
      email: 'chepe@example.com',
      notes: 'Paga con Nequi\njose@example.com',
    });
  });

  test('moves the duplicate’s appointments', async () => {
    const { id } = await bookTomorrow(jose);
    await merge();
    expect((await admin.get(`/appointments/${id}`)).customerId).toBe(kept.id);
  });

  test('is refused when one has changed since the preview', async () => {
    await admin.put(`/customers/${jose.id}`, { ...jose, notes: 'Madruga' });
    const reply = await merge({ duplicateVersion: jose.version });
    expect(reply.body.code).toBe('staleVersion');
  });

  test('is refused when their notes would not fit together', async () => {
    kept = await newLuz(admin, { notes: 'x'.repeat(2_000) });
    expect((await merge()).body.code).toBe('mergedNotesTooLong');
  });

  test('is refused when they are the same', async () => {
    const reply = await merge({ duplicateId: kept.id });
    expect(reply.body.code).toBe('mergeWithItself');
  });

  test('cannot take another workshop’s customer', async () => {
    const foreigner = await newLuz(await newAdmin(server));
    expect((await merge({ duplicateId: foreigner.id })).status).toBe(404);
  });

  test('into each other at once leaves one of them', async () => {
    await Promise.all([
      merge(),
      admin.try('POST', `/customers/${jose.id}/merge`, {
        duplicateId: kept.id,
      }),
    ]);
    expect(await namesFound('munoz')).toHaveLength(1);
  });

  test('is not for a mechanic', async () => {
    const mechanic = await newMechanic(admin, { canCreateOrders: true });
    expect((await merge({}, mechanic)).status).toBe(403);
  });
});

describe('once KDT40F is sold to Luz', () => {
  let josesApp;
  let josesMotorcycle;
  let oldOrder;
  let luz;

  beforeEach(async () => {
    josesApp = await newOwner(server);
    josesMotorcycle = await newMotorcycle(josesApp, { plate: 'KDT40F' });
    await linkByCode(admin, jose, josesApp, josesMotorcycle);
    oldOrder = await moveTo(admin, await newOrder(admin, jose), 'delivered');
    const { id } = await newLuz(admin);
    await admin.post(`${motorcyclePath(jose)}/transfer`, { toCustomerId: id });
    luz = await admin.get(`/customers/${id}`);
  });

  test('the plate finds Luz', async () => {
    expect(await namesFound('kdt40f')).toEqual(['Luz Peña']);
  });

  test('old orders still name José', async () => {
    const { customerName } = await admin.get(`/orders/${oldOrder.id}`);
    expect(customerName).toBe(jose.name);
  });

  test('erasing Luz leaves the plate on José’s orders', async () => {
    await admin.delete(`/customers/${luz.id}`);
    expect((await admin.get(`/orders/${oldOrder.id}`)).plate).toBe('KDT40F');
  });

  test('erasing José takes the plate off his orders', async () => {
    await admin.delete(`/customers/${jose.id}`);

    expect((await admin.get(`/orders/${oldOrder.id}`)).plate).toBe('------');
  });

  test('erasing José leaves no order for the plate to find', async () => {
    await admin.delete(`/customers/${jose.id}`);

    expect((await admin.get('/orders?q=kdt40f')).items).toEqual([]);
  });

  test('erasing José leaves Luz her motorcycle', async () => {
    await admin.delete(`/customers/${jose.id}`);

    expect(await namesFound('kdt40f')).toEqual(['Luz Peña']);
  });

  test('erasing Luz takes the plate off her own orders', async () => {
    const { id } = await newOrder(admin, luz);

    await admin.delete(`/customers/${luz.id}`);

    expect((await admin.get(`/orders/${id}`)).plate).toBe('------');
  });

  test('erasing them both takes the plate too', async () => {
    await admin.delete(`/customers/${luz.id}`);
    await admin.delete(`/customers/${jose.id}`);
    expect((await admin.get(`/orders/${oldOrder.id}`)).plate).toBe('------');
  });

  test('José’s app gets no later record', async () => {
    await moveTo(admin, await newOrder(admin, luz), 'delivered');
    const { items } = await josesApp.get(
      `/motorcycles/${josesMotorcycle.id}/records`,
    );
    expect(items.map(({ orderId }) => orderId)).toEqual([oldOrder.id]);
  });
});

describe('erasing a customer', () => {
  const erase = (staff = admin) => staff.try('DELETE', `/customers/${jose.id}`);

  function storeReceipt(order) {
    const form = new FormData();
    form.append('kind', 'receipt');
    form.append('orderId', order.id);
    form.append(
      'file',
      new File(['%PDF-1.4\n%%EOF'], 'recibo.pdf', { type: 'application/pdf' }),
    );
    return admin.post('/media', form);
  }

  test('leaves none of their personal data in their row', async () => {
    await erase();
    const row = await server.db.one('SELECT * FROM customers WHERE id = $1', [
      jose.id,
    ]);
    expect(JSON.stringify(row)).not.toMatch(
      /Muñoz|3105550142|1020304050|example\.com|Calle 10|Nequi/,
    );
  });

  test('keeps their orders’ amounts, without their name', async () => {
    const { id } = await newOrder(admin, jose);
    await erase();
    expect(await admin.get(`/orders/${id}`)).toMatchObject({
      total: 40_000,
      customerName: null,
    });
  });

  test('takes their plate and complaint off their orders', async () => {
    const { id } = await newOrder(admin, jose);
    await erase();
    expect(await admin.get(`/orders/${id}`)).toMatchObject({
      plate: '------',
      complaint: '',
    });
  });

  test('takes the reason off their appointments', async () => {
    const { id } = await bookTomorrow(jose);
    await erase();
    expect((await admin.get(`/appointments/${id}`)).reason).toBe('');
  });

  test('deletes their stored receipts', async () => {
    const { key } = await storeReceipt(await newOrder(admin, jose));
    await erase();
    expect((await admin.try('GET', `/media/${key}`)).status).toBe(404);
  });

  test('cancels their coming appointments', async () => {
    const { id } = await bookTomorrow(jose);
    await erase();
    expect(await admin.get(`/appointments/${id}`)).toMatchObject({
      status: 'cancelled',
      person: null,
    });
  });

  test('takes them out of search', async () => {
    await erase();
    expect(await namesFound('kdt40f')).toEqual([]);
  });

  test('frees their document and plate', async () => {
    await erase();
    await newCustomer(admin, { nationalId: jose.nationalId });
    expect(await namesFound('kdt40f')).toEqual([jose.name]);
  });

  test('is not for a mechanic', async () => {
    const mechanic = await newMechanic(admin, { canCreateOrders: true });
    expect((await erase(mechanic)).status).toBe(403);
  });
});
