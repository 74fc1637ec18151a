import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, reconnect, see, tap } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newItem,
  newMechanic,
  newOrder,
} from '../support/builders';
import { part, tryToEdit } from '../support/orders';
import { server } from '../support/runtime';

let admin, mechanic, order;

beforeEach(async () => {
  admin = await newAdmin(server);
  mechanic = await newMechanic(admin, { canSeeIncome: true });
  order = await newOrder(admin, await newCustomer(admin), {
    mechanicId: mechanic.user.id,
  });
});

async function openOrderForm(staff) {
  const phone = await openApp({ as: staff, tab: 'Orders' });
  await tap(/Order #1/);
  await tap('Edit order');
  return phone;
}

describe('the admin adds a line while the mechanic adds a tyre', () => {
  let phone;

  beforeEach(async () => {
    phone = await openOrderForm(admin);
    await tap('Add labour');
    await fill('Labour', 'Lavado');
    await fill('Unit price', '15000');
    const tyre = await newItem(admin, { name: 'Llanta', price: 165_000 });
    await tryToEdit(mechanic, order, {
      lines: [...order.lines, part(tyre, 1)],
    });
  });

  async function savedPrices() {
    const { lines } = await admin.get(`/orders/${order.id}`);
    return lines.map(({ unitPrice }) => unitPrice);
  }

  test('saving keeps both', async () => {
    await tap('Save');

    await see('Saved');
    expect(await savedPrices()).toEqual([40_000, 165_000, 15_000]);
  });

  test('sending from the tray keeps both', async () => {
    await phone.network.setOnline(false);
    await tap('Save');
    await see('1 change to send');

    await reconnect(phone);

    expect(await savedPrices()).toEqual([40_000, 165_000, 15_000]);
  });
});

test('a mechanic’s typing stays when the admin turns off "See income"', async () => {
  const phone = await openOrderForm(mechanic);
  await fill('Complaint', 'Vibra el manubrio');

  await admin.put(`/team/${mechanic.user.id}/permissions`, {
    canSeeIncome: false,
  });
  await phone.network.setOnline(true);

  await waitFor(() =>
    expect(phone.stored.get('phone/user')).toContain('"canSeeIncome":false'),
  );
  expect(screen.getByLabelText('Complaint')).toHaveDisplayValue(
    'Vibra el manubrio',
  );
});
