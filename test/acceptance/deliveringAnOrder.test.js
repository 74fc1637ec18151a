import { screen } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMotorcycle,
  newOwner,
} from '../support/builders';
import { linkByCode } from '../support/customers';

async function createOrderWithTwoOils() {
  await tap('New order');
  await tap(/José Andrés/);
  await fill('Km in', '12.600');
  await fill('Complaint', 'Cambio de aceite');
  await tap('Add part');
  await tap(/Aceite 20W50/);
  await fill('Quantity', '2');
  await tap('Create order');
}

async function deliver() {
  await tap('Change status');
  await tap('Deliver motorcycle');
  await tap('Confirm delivery');
  await see('Delivered');
}

describe('check 7: an order with 2 of an item that has 5 and a minimum of 3, delivered', () => {
  let admin;
  let owner;

  beforeEach(async () => {
    [admin, owner] = await Promise.all([newAdmin(server), newOwner(server)]);
    const motorcycle = await newMotorcycle(owner, { plate: 'KDT40F' });
    await linkByCode(admin, await newCustomer(admin), owner, motorcycle);
    await newItem(admin, { qty: 5, minQty: 3 });
    await openApp({ as: admin });
    await createOrderWithTwoOils();
    await deliver();
  });

  test('leaves a stock of 3, flagged low', async () => {
    await tap('Back');
    await tap(/Critical stock/);
    expect(
      await screen.findByRole('button', { name: /Aceite 20W50/ }),
    ).toHaveTextContent(/3 in stock.*Low/);
  });

  test("adds a record to the owner's history", async () => {
    await openApp({ as: owner });
    await tap(/Yamaha FZ 150/);
    expect(await see('Aceite 20W50')).toBeVisible();
    expect(await see(/Motos La 70/)).toBeVisible();
  });
});
