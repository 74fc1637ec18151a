import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fill, see, server, tap, waitUntilGone } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
} from '../support/builders';
import { bestMatch, openProfile, typeLuz } from '../support/counter';
import { newLuz } from '../support/customers';

let admin;
let jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
});

test('the profile calls the customer', async () => {
  const phone = await openProfile(admin, jose);
  await tap('Call');
  expect(phone.opened).toEqual(['tel:+573105550142']);
});

test('the profile lists the customer’s orders', async () => {
  await newOrder(admin, jose);
  await openProfile(admin, jose);
  expect(await see(/Le suena la cadena/)).toBeVisible();
});

test('the profile gives a mechanic the status of someone else’s order', async () => {
  await newOrder(admin, jose);

  await openProfile(await newMechanic(admin, { canCreateOrders: true }), jose);

  expect(await see('Received')).toBeVisible();
});

test('a motorcycle lists its past work', async () => {
  await newOrder(admin, jose);
  await openProfile(admin, jose);

  await fireEvent.press(
    screen.getAllByRole('button', { name: /Boxer CT 100/ })[0],
  );

  expect(await see('Mano de obra')).toBeVisible();
});

test('a mechanic is offered neither merging nor erasing', async () => {
  await openProfile(await newMechanic(admin, { canCreateOrders: true }), jose);
  expect(screen.queryByText(/Merge with|Erase their/)).toBeNull();
});

test('a large fleet unfolds on request', async () => {
  const motorcycles = [1, 2, 3, 4, 5, 6].map(number => ({
    plate: `FLT00${number}`,
    brand: 'AKT',
    model: 'NKD 125',
  }));
  await openProfile(admin, await newLuz(admin, { motorcycles }));
  await tap('Show all 6 motorcycles');
  expect(await screen.findAllByText('AKT NKD 125')).toHaveLength(6);
});

test('an edit shows on the profile', async () => {
  await openProfile(admin, jose);
  await tap('Edit customer');
  await fill('Phone', '3205550100');
  await tap('Save');
  expect(await see('320 555 0100')).toBeVisible();
});

describe('erasing a customer', () => {
  let phone;

  beforeEach(async () => {
    phone = await openProfile(admin, jose);
    await tap(/Erase their data/);
    await tap('Erase for good');
  });

  test('takes them out of the book', async () => {
    expect(await see('Register your first customer')).toBeVisible();
  });

  test('takes them out of the phone’s storage', async () => {
    await waitFor(() =>
      expect([...phone.stored.values()].join()).not.toContain('Muñoz'),
    );
  });
});

describe('a motorcycle', () => {
  beforeEach(() => openProfile(admin, jose));

  test('that is added shows on the profile', async () => {
    await tap('Add motorcycle');
    await fill('Plate', 'abc12d');
    await tap('AKT');
    await tap('NKD 125');
    await tap('Save');
    expect(await screen.findByLabelText('Plate ABC12D')).toBeVisible();
  });

  test('that is edited shows the change', async () => {
    await tap(/Boxer CT 100/);
    await tap('Edit motorcycle');
    await tap('Year, colour and mileage');
    await fill('Colour', 'Negro mate');
    await tap('Save');
    expect(await see('Negro mate')).toBeVisible();
  });

  test('that is removed leaves the profile', async () => {
    await tap(/Boxer CT 100/);
    await tap('Remove motorcycle');
    await tap('Remove');
    await waitUntilGone('Bajaj Boxer CT 100');
    expect(await see('Customer since')).toBeVisible();
  });

  test('is transferred to a buyer registered on the way', async () => {
    await tap(/Boxer CT 100/);
    await tap(/Transfer to another customer/);
    await typeLuz();
    await tap('Register');
    await tap('Transfer');
    await see('Motorcycle transferred');
    expect((await bestMatch(admin, 'kdt40f')).name).toBe('Luz Peña');
  });

  test('whose plate is typed for the buyer ends on the buyer’s record', async () => {
    await tap(/Boxer CT 100/);
    await tap(/Transfer to another customer/);
    await typeLuz({ Plate: 'KDT40F' });
    await tap('Transfer to this customer');

    await tap('Register');

    expect(
      await screen.findByRole('heading', { name: 'Luz Peña' }),
    ).toBeVisible();
  });

  test('cannot be transferred to its own customer', async () => {
    await tap(/Boxer CT 100/);
    await tap(/Transfer to another customer/);
    await tap(/José Andrés/);
    expect(await see('You picked the same record')).toBeVisible();
  });
});

describe('a merge', () => {
  let duplicate;

  beforeEach(async () => {
    duplicate = await newLuz(admin, { name: 'Chepe Muñoz' });
    await openProfile(admin, jose);
    await tap(/Merge with another record/);
    await tap(/Chepe Muñoz/);
  });

  async function merge() {
    await tap('Merge');
    await see('Records merged');
    return (await admin.get('/customers')).items;
  }

  test('first shows what would be dropped', async () => {
    await see('What is dropped');
    expect(screen.getByText('Chepe Muñoz')).toBeVisible();
  });

  test('first shows that both phones are kept', async () => {
    expect(await see('310 555 0142 300 555 0111')).toBeVisible();
  });

  test('keeps the record that it started from', async () => {
    expect(await merge()).toMatchObject([{ id: jose.id }]);
  });

  test('answered after the user has left leaves them where they are', async () => {
    await see('What is dropped');
    // With no wait between the presses, the answer cannot come first.
    for (const name of ['Merge', 'Back', 'Back']) {
      fireEvent.press(screen.getByRole('button', { name }));
    }
    await see('Records merged');
    expect(screen.getByRole('tab', { name: 'Customers' })).toBeSelected();
  });

  test('can keep the other record instead', async () => {
    await tap('Merge the other way');
    expect(await merge()).toMatchObject([{ id: duplicate.id }]);
  });
});
