import { screen, waitFor } from '@testing-library/react-native';
import { base64Of } from '../../dev/standIns/files';
import {
  fill,
  openApp,
  reconnect,
  see,
  server,
  tap,
  waitUntilGone,
} from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { bestMatch, typeLuz } from '../support/counter';
import { newLuz } from '../support/customers';
import {
  listed,
  openCustomers,
  restartOffline,
  searchFor,
  seeProfileOf,
} from '../support/search';

const NKD = { Plate: 'ABC12D', Brand: 'AKT', Model: 'NKD 125' };

let admin;
let jose;
let phone;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin, { notes: 'Paga con Nequi' });
  phone = await openCustomers(admin);
  await phone.network.setOnline(false);
});

async function registerLuz(fields) {
  await typeLuz(fields);
  await tap('Register');
  await see(/only on your phone so far/);
}

async function editOpenCustomer(label, text) {
  await tap('Edit customer');
  await fill(label, text);
  await tap('Save');
  await see('Customer since');
}

test('a profile never opened before opens from the phone’s book', async () => {
  await tap(/José Andrés/);
  expect(await see('Paga con Nequi')).toBeVisible();
});

test('merging and erasing say that they need a connection', async () => {
  await tap(/José Andrés/);
  await see('Manage record');
  expect(screen.getAllByText(/You need a connection/)).toHaveLength(2);
});

test('a registration outlasts a restart and is sent with the signal', async () => {
  await registerLuz(NKD);
  await openApp({ phone });
  await see('1 change to send');
  await reconnect(phone);
  expect((await bestMatch(admin, 'abc12d')).name).toBe('Luz Peña');
});

describe('a registration that waits', () => {
  beforeEach(async () => {
    await registerLuz({ ...NKD, 'National ID': '43555111' });
    await tap('Back');
  });

  test('is found by a search, and marked among the server’s customers', async () => {
    await searchFor('555');

    await see('Register as new');
    expect(listed(/Peña$|^Not sent yet$/)).toEqual([
      'Luz Peña',
      'Not sent yet',
      jose.name,
    ]);
  });

  test('is opened by a scan of its plate', async () => {
    await tap('Scan plate');
    await tap('Type it');
    await fill('Plate', 'abc12d');
    await tap('Confirm plate');
    expect(await see(/only on your phone so far/)).toBeVisible();
  });

  test('opens after a restart that kept only the outbox', async () => {
    await screen.unmountAsync();
    phone.stored.delete('user/queries');
    await restartOffline(phone);
    await tap(/Luz Peña/);
    expect(await see(/only on your phone so far/)).toBeVisible();
  });

  test.each([
    ['Phone', '3005550111', /Luz Peña has this phone too/],
    ['National ID', '43.555.111', /already belongs to Luz Peña/],
    ['Plate', 'abc 12d', /already registered to Luz Peña/],
  ])('is named when its %s is typed again', async (label, text, notice) => {
    await tap('Register customer');
    await fill(label, text);
    expect(await see(notice)).toBeVisible();
  });

  test('cannot be queued a second time', async () => {
    await typeLuz(NKD);
    await tap('Register');
    await waitFor(() =>
      expect(screen.getAllByText(/already registered to Luz/)).toHaveLength(2),
    );
    expect(await see('1 change to send')).toBeVisible();
  });

  test('can give its motorcycle up to another that waits', async () => {
    await typeLuz({ Name: 'Yeison Vásquez', Plate: 'ABC12D' });
    await tap('Transfer to this customer');
    await tap('Register');
    await see('2 changes to send');
    await reconnect(phone);
    expect((await bestMatch(admin, 'abc12d')).name).toBe('Yeison Vásquez');
  });

  test('is listed once when it has been sent', async () => {
    await reconnect(phone);
    await see('2 registered');
    expect(listed(/^Luz Peña$|^Not sent yet$/)).toEqual(['Luz Peña']);
  });
});

test('a motorcycle that waits finds its customer by plate', async () => {
  await typeLuz({ ...NKD, Phone: jose.phone });
  await tap('Add this motorcycle to them');
  await tap('Save');
  await see('Customer since');
  await tap('Back');
  await searchFor('abc12d');
  await screen.findByRole('img', { name: 'Plate ABC12D', selected: true });
  expect(listed(/Peña$|^Not sent yet$/)).toEqual([jose.name, 'Not sent yet']);
});

describe('an order can follow at once', () => {
  async function orderAndReconnect() {
    await tap('New order');
    await fill('Km in', '12000');
    await fill('Complaint', 'No prende');
    await tap('Create order');
    await see('2 changes to send');
    await reconnect(phone);
    return (await admin.get('/orders')).items;
  }

  test('for a new customer', async () => {
    await registerLuz(NKD);
    expect(await orderAndReconnect()).toMatchObject([
      { customerName: 'Luz Peña', plate: 'ABC12D' },
    ]);
  });

  test('for a known customer’s new motorcycle', async () => {
    await typeLuz({ ...NKD, Phone: jose.phone });
    await tap('Add this motorcycle to them');
    await tap('Save');
    expect(await orderAndReconnect()).toMatchObject([
      { customerName: jose.name, plate: 'ABC12D' },
    ]);
  });

  test('for a motorcycle bought from another customer', async () => {
    await typeLuz({ Plate: 'KDT40F' });
    await tap('Transfer to this customer');
    await tap('Register');
    expect(await orderAndReconnect()).toMatchObject([
      { customerName: 'Luz Peña', plate: 'KDT40F' },
    ]);
  });

  test('for a plate that was corrected after accepting a transfer', async () => {
    await typeLuz({ Plate: 'KDT40F' });
    await tap('Transfer to this customer');
    await fill('Plate', 'KDT41F');
    await tap('Register');
    expect(await orderAndReconnect()).toMatchObject([{ plate: 'KDT41F' }]);
  });
});

test('a duplicate plate is refused at the counter, not queued', async () => {
  await typeLuz({ ...NKD, Plate: 'KDT40F' });
  await tap('Register');
  await waitFor(() =>
    expect(screen.getAllByText(/already registered to José/)).toHaveLength(2),
  );
  expect(phone.network.requests).not.toContain('POST /customers');
});

test('two edits of one customer both take effect', async () => {
  await tap(/José Andrés/);
  await editOpenCustomer('Phone', '3205550100');
  await editOpenCustomer('Notes', 'Madruga');
  await reconnect(phone);
  expect(await admin.get(`/customers/${jose.id}`)).toMatchObject({
    phone: '+573205550100',
    notes: 'Madruga',
  });
});

test('an edit loses to one made meanwhile, with a notice', async () => {
  await tap(/José Andrés/);
  await editOpenCustomer('Notes', 'Madruga');
  await admin.put(`/customers/${jose.id}`, { ...jose, notes: 'Trasnocha' });
  await reconnect(phone);
  await see('1 change was not applied');
  expect(await see('Trasnocha')).toBeVisible();
});

test('a refused registration is corrected from the tray', async () => {
  await registerLuz({ ...NKD, 'National ID': '43555111' });
  await newLuz(admin, { name: 'Yeison Vásquez', nationalId: '43555111' });
  await reconnect(phone);
  await tap('1 change was not applied');
  await tap('Correct');
  await fill('National ID', '43555112');
  await tap('Register');
  await see('Everything has been sent');
  expect(await bestMatch(admin, 'abc12d')).toMatchObject({
    name: 'Luz Peña',
    nationalId: '43555112',
  });
});

describe('with a new phone and a new plate waiting', () => {
  beforeEach(async () => {
    await tap(/José Andrés/);
    await editOpenCustomer('Phone', '3205550100');
    await tap(/Boxer/);
    await tap('Edit motorcycle');
    await fill('Plate', 'QWE45G');
    await tap('Save');
    await see('2 changes to send');
    await waitUntilGone('Save');
    await tap('Back');
  });

  test('the record is marked', async () => {
    expect(await see('Not sent yet')).toBeVisible();
  });

  test('Call dials the new number', async () => {
    await tap('Call');

    expect(phone.opened).toEqual(['tel:+573205550100']);
  });

  test.each(['3205550100', 'qwe45g'])(
    'a search for %s finds him',
    async query => {
      await tap('Back');

      await searchFor(query);

      await see('Register as new');
      expect(await see(jose.name)).toBeVisible();
    },
  );

  test('a scan of the new plate opens him', async () => {
    await tap('Back');
    await tap('Scan plate');
    await tap('Type it');
    await fill('Plate', 'qwe45g');

    await tap('Confirm plate');

    expect(await seeProfileOf(jose)).toBeVisible();
  });
});

test('a note that waits undoes no correction of its refused registration', async () => {
  await registerLuz(NKD);
  await tap('Edit customer');
  await tap(/notes/i);
  await fill('Notes', 'Madruga');
  await tap('Save');
  await see('2 changes to send');
  await newCustomer(admin, {
    name: 'Otro',
    motorcycles: [{ plate: 'ABC12D', brand: 'AKT', model: 'NKD' }],
  });
  await reconnect(phone);

  await tap('1 change was not applied');
  await tap('Correct');
  await fill('Plate', 'ABC13D');
  await fill('Phone', '3005550122');
  await fill('National ID', '43555111');
  await tap('Register');

  await see('Everything has been sent');
  expect(await bestMatch(admin, 'abc13d')).toMatchObject({
    phone: '+573005550122',
    nationalId: '43555111',
    notes: 'Madruga',
  });
});

describe('an order for someone who turns out to be in the book', () => {
  async function openOrder() {
    await tap('New order');
    await fill('Km in', '12000');
    await fill('Complaint', 'No prende');
    await tap('Create order');
    await see('Order, no number yet');
  }

  async function openTray() {
    await reconnect(phone);
    await tap('1 change was not applied');
  }

  async function ordersAfterChoosingThem() {
    await openTray();
    await tap('Use this customer');
    await see('Everything has been sent');
    return (await admin.get('/orders')).items;
  }

  test('can be read in the tray', async () => {
    await registerLuz({ ...NKD, 'National ID': '43555111' });
    await openOrder();
    await newLuz(admin, { nationalId: '43555111' });

    await openTray();

    await see('Use this customer');
    expect(await see('No prende')).toBeVisible();
  });

  test.each([
    ['without the motorcycle', []],
    [
      'with the same motorcycle',
      [{ plate: 'ABC12D', brand: 'AKT', model: 'NKD' }],
    ],
  ])(
    'joins the customer whom a colleague registered %s',
    async (_, motorcycles) => {
      await registerLuz({ ...NKD, 'National ID': '43555111' });
      await openOrder();
      const luz = await newLuz(admin, { nationalId: '43555111', motorcycles });

      expect(await ordersAfterChoosingThem()).toMatchObject([
        { customerId: luz.id, plate: 'ABC12D', complaint: 'No prende' },
      ]);
    },
  );

  test('joins the record that its customer was merged into', async () => {
    await tap(/José Andrés/);
    await openOrder();
    const kept = await newLuz(admin);
    await admin.post(`/customers/${kept.id}/merge`, { duplicateId: jose.id });

    expect(await ordersAfterChoosingThem()).toMatchObject([
      { customerId: kept.id, plate: 'KDT40F' },
    ]);
  });
});

test('the export includes a customer who waits', async () => {
  await registerLuz(NKD);
  await tap('Back');

  await tap(/Export/);

  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(Buffer.from(base64Of(phone.shared[0]), 'base64').toString()).toContain(
    'Luz Peña',
  );
});

test('a customer who was sent stays in sight if the signal drops before the book is read again', async () => {
  await registerLuz(NKD);
  phone.network.fault = request => request.startsWith('GET') && 'dropRequest';
  await reconnect(phone);

  await restartOffline(phone);

  expect(await see('Luz Peña')).toBeVisible();
});
