import { screen } from '@testing-library/react-native';
import { fill, see, server, tap, waitUntilGone } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
} from '../support/builders';
import { openInventory } from '../support/inventoryScreens';
import { part } from '../support/orders';

let admin;
let oil;

beforeEach(async () => {
  admin = await newAdmin(server);
  oil = await newItem(admin);
});

const newLowPlug = () =>
  newItem(admin, { sku: 'NGK-7', name: 'Bujía', qty: 1 });

async function fillNewItem() {
  await tap('Add item');
  await fill('Name', 'Líquido de frenos');
  await fill('Quantity', '2,5');
  await fill('Price', '18.900');
}

describe('the list', () => {
  test('narrows to low stock, which has its badge', async () => {
    await newLowPlug();
    await openInventory(admin);
    await see(oil.name);
    await tap('Low stock');
    await waitUntilGone(oil.name);
    expect(
      await screen.findByRole('button', { name: /Bujía/ }),
    ).toHaveTextContent(/1 in stockLow/);
  });

  test('does not stay under a filter whose answer is slow', async () => {
    const phone = await openInventory(admin);
    await see(oil.name);
    phone.network.fault = () => 'hang';
    await tap('Low stock');
    await screen.findByLabelText(/^Loading/);
    expect(screen.queryByText(oil.name)).toBeNull();
  });

  test('is searched without accents', async () => {
    await newLowPlug();
    await openInventory(admin);
    await see(oil.name);
    await fill('Search by name or SKU', 'bujia');
    await waitUntilGone(oil.name);
    expect(await see('Bujía')).toBeVisible();
  });

  test('is read-only offline', async () => {
    const phone = await openInventory(admin);
    await see(oil.name);
    await phone.network.setOnline(false);
    await see(oil.name);
    expect(
      screen.queryByRole('button', { name: /Add item|Aceite/ }),
    ).toBeNull();
  });

  test('is read-only for a mechanic without the permission', async () => {
    await openInventory(await newMechanic(admin));
    await see(oil.name);
    expect(
      screen.queryByRole('button', { name: /Add item|Import|Aceite/ }),
    ).toBeNull();
  });
});

describe('the item form', () => {
  test('lets a permitted mechanic add an item with Colombian numbers', async () => {
    await openInventory(await newMechanic(admin, { canEditInventory: true }));
    await fillNewItem();
    await tap('Save');
    await see('2,5 in stock');
    expect((await admin.get('/inventory?q=frenos')).items).toMatchObject([
      { qty: 2.5, price: 18_900 },
    ]);
  });

  test('adds a new supplier without leaving', async () => {
    await openInventory(admin);
    await tap(/Aceite/);
    await tap('Choose a supplier');
    await fill('Search, or type a new one', 'El Paisa');
    await tap('Add “El Paisa”');
    await waitUntilGone('Choose a supplier');
    await tap('Save');
    expect(await see('ACE-20W50 · El Paisa')).toBeVisible();
  });

  test('says that a SKU is taken, and keeps what was typed', async () => {
    await openInventory(admin);
    await fillNewItem();
    await fill('SKU', oil.sku);
    await tap('Save');
    await see('Another item already has this SKU.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(
      'Líquido de frenos',
    );
  });

  test('saved as the signal drops is sent when it returns', async () => {
    const phone = await openInventory(admin);
    await fillNewItem();
    await phone.network.setOnline(false);
    await tap('Save');
    await waitUntilGone('New item');
    await phone.network.setOnline(true);
    expect(await see('2,5 in stock')).toBeVisible();
  });

  test('keeps the stock that someone else changed first', async () => {
    await openInventory(admin);
    await tap(/Aceite/);
    await fill('Price', '35.000');
    await admin.put(`/inventory/${oil.id}`, { ...oil, qty: 2 });
    await tap('Save');
    await see('Saved');
    expect(await see('2 in stock')).toBeVisible();
  });

  test('deletes a half-edited item after one question', async () => {
    await openInventory(admin);
    await tap(/Aceite/);
    await fill('Price', '1');
    await tap('Delete item');
    await tap('Delete');
    expect(await see('Your inventory is empty')).toBeVisible();
  });

  test('names the open order that uses it before it is deleted', async () => {
    await newOrder(admin, await newCustomer(admin), { lines: [part(oil, 1)] });
    await openInventory(admin);
    await tap(/Aceite/);
    await tap('Delete item');
    expect(await see(/Order #1 is still open/)).toBeVisible();
  });
});

describe('a supplier', () => {
  async function openSuppliers() {
    await admin.post('/suppliers', { name: 'El Paisa', phone: '310 555 0142' });
    const phone = await openInventory(admin);
    await tap('Suppliers');
    return phone;
  }

  test('is added with a name alone', async () => {
    await openSuppliers();
    await tap('Add supplier');
    await fill('Name', 'Ávila Motos');
    await tap('Save');
    expect(await see('Ávila Motos')).toBeVisible();
  });

  test('is called from the list', async () => {
    const phone = await openSuppliers();
    await tap('Call');
    expect(phone.opened).toEqual(['tel:+573105550142']);
  });

  test('is edited', async () => {
    await openSuppliers();
    await tap(/El Paisa/);
    await fill('Contact person', 'Doña Luz');
    await tap('Save');
    expect(await see('Doña Luz · 310 555 0142')).toBeVisible();
  });

  test('is deleted', async () => {
    await openSuppliers();
    await tap(/El Paisa/);
    await tap('Delete supplier');
    await tap('Delete');
    expect(await see('No suppliers yet')).toBeVisible();
  });
});
