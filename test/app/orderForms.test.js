import { screen } from '@testing-library/react-native';
import { fill, openApp, see, server, tap, waitUntilGone } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
} from '../support/builders';
import { labor, part } from '../support/orders';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const savedOrders = async () => (await admin.get('/orders')).items;

describe('a new order', () => {
  async function fillNewOrder() {
    const phone = await openApp({ as: admin });
    await tap('New order');
    await tap(/José Andrés/);
    await fill('Km in', '12.600');
    await fill('Complaint', 'No prende');
    return phone;
  }

  test('shows its total as the lines are typed', async () => {
    await newCustomer(admin);
    await fillNewOrder();
    await tap('Add labour');
    await fill('Quantity', '1,5');
    await fill('Unit price', '32.000');
    await tap('Add labour');
    await fill('Unit price', '2000');
    expect(await see('$ 50.000')).toBeVisible();
  });

  test('with a deposit shows what is left to pay', async () => {
    await newCustomer(admin);
    await fillNewOrder();
    await tap('Add labour');
    await fill('Labour', 'Sincronización');
    await fill('Unit price', '80.000');
    await fill(/^Deposit/, '30.000');
    await tap('Create order');
    await see('Order #1');
    expect(await see('$ 50.000')).toBeVisible();
  });

  test('asks which motorcycle when the customer has two', async () => {
    const motorcycles = ['KDT40F', 'LUZ10A'].map(plate => ({
      plate,
      brand: 'AKT',
      model: 'NKD 125',
    }));
    await newCustomer(admin, { motorcycles });
    await fillNewOrder();
    await tap('Create order');
    expect(await see('Choose a motorcycle.')).toBeVisible();
  });

  test('questions a mileage below the last one recorded', async () => {
    await newOrder(admin, await newCustomer(admin), { kmIn: 20_000 });
    await fillNewOrder();
    expect(await see(/Check the mileage/)).toBeVisible();
  });

  test('goes to the mechanic who was chosen', async () => {
    await Promise.all([newCustomer(admin), newMechanic(admin)]);
    await fillNewOrder();
    await tap('Wilmer Cano');
    await tap('Create order');
    await see('Order #1');
    expect(await savedOrders()).toMatchObject([
      { mechanicName: 'Wilmer Cano' },
    ]);
  });

  test('made offline is sent when the signal returns', async () => {
    await newCustomer(admin);
    const phone = await fillNewOrder();
    await phone.network.setOnline(false);
    await tap('Create order');
    await see(/1 change/);
    await phone.network.setOnline(true);
    await waitUntilGone(/1 change/);
    expect(await savedOrders()).toMatchObject([{ complaint: 'No prende' }]);
  });

  test('refused after waiting can be corrected, with what was typed', async () => {
    const [item] = await Promise.all([newItem(admin), newCustomer(admin)]);
    const phone = await fillNewOrder();
    await tap('Add part');
    await tap(/Aceite 20W50/);
    await phone.network.setOnline(false);
    await tap('Create order');
    await see(/1 change/);
    await admin.delete(`/inventory/${item.id}`);
    await phone.network.setOnline(true);

    await tap(/1 change was not applied/);
    await tap('Correct');
    await tap('Remove Aceite 20W50');
    await tap('Create order');
    await see('Order #1');
    expect(await savedOrders()).toMatchObject([{ complaint: 'No prende' }]);
  });
});

describe('the new order form', () => {
  async function openForm() {
    await openApp({ as: admin, tab: 'Orders' });
    await tap('New order');
    await tap(/José Andrés/);
  }

  test('starts with the focus on the mileage', async () => {
    await newCustomer(admin);
    await openForm();
    expect(await screen.findByLabelText('Km in')).toHaveProp('autoFocus', true);
  });

  test('writes the complaint from chips', async () => {
    await newCustomer(admin);
    await openForm();
    await tap('Oil change');
    await tap('Brakes');
    expect(screen.getByLabelText('Complaint')).toHaveDisplayValue(
      'Oil change, Brakes',
    );
  });

  test('ticks the oil change with its chip', async () => {
    await newCustomer(admin);
    await openForm();
    await tap('Oil change');
    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  test("offers the motorcycle's open order", async () => {
    await newOrder(admin, await newCustomer(admin));
    await openForm();
    await see(/already has an open order: Received/);
    await tap('See that order');
    expect(await see('Order #1')).toBeVisible();
  });
});

describe('editing an order', () => {
  async function openEditor() {
    const lines = [labor(40_000), part(await newItem(admin), 1)];
    await newOrder(admin, await newCustomer(admin), { lines });
    const phone = await openApp({ as: admin, tab: 'Orders' });
    await tap(/Order #1/);
    await tap('Edit order');
    return phone;
  }

  test('removes one line and changes another', async () => {
    await openEditor();
    await tap('Remove Mano de obra');
    await fill('Quantity', '3');
    await tap('Save');
    await see('Part · 3 × $ 32.000');
    expect(await savedOrders()).toMatchObject([{ total: 96_000 }]);
  });

  test('warns of a quantity that the stock does not cover', async () => {
    await openEditor();
    await fill('Quantity', '6');
    expect(await see('Not enough to deliver. In stock: 5')).toBeVisible();
  });

  test('questions a mileage with a digit too many', async () => {
    await openEditor();
    await fill('Km in', '120000');
    expect(await see(/Check the mileage/)).toBeVisible();
  });

  test('offline, finds a cached part beyond the first six', async () => {
    for (const name of [
      'Banda',
      'Bujía',
      'Cadena',
      'Disco',
      'Espejo',
      'Válvula',
    ]) {
      await newItem(admin, { name, sku: null });
    }
    const phone = await openEditor();
    await tap('Add part');
    await see('Banda');
    await phone.network.setOnline(false);
    await fill(/^Search by name/, 'valvula');
    expect(await see('Válvula')).toBeVisible();
  });

  test('holds back its delivery and receipt until the edit is sent', async () => {
    const phone = await openEditor();
    phone.network.fault = request => request.startsWith('PUT') && 'dropRequest';
    await fill('Quantity', '2');
    await tap('Save');
    await see(/^Not sent yet/);
    for (const name of ['Change status', 'Generate receipt']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});
