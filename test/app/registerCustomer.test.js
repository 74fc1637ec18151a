import { screen, waitFor } from '@testing-library/react-native';
import { fill, see, server, tap, waitUntilGone } from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { bestMatch, typeLuz } from '../support/counter';
import { newLuz } from '../support/customers';
import { openCustomers, searchFor } from '../support/search';

const NKD = { Plate: 'abc12d', Brand: 'AKT', Model: 'NKD 125' };

let admin;
let jose;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin, { nationalId: '1020304050' });
  await openCustomers(admin);
});

async function register() {
  await tap('Register');
  await see('Customer since');
  return bestMatch(admin, 'luz');
}

test('one form registers a customer and a suggested motorcycle', async () => {
  await typeLuz({ Plate: 'abc 12d' });
  await tap('Yamaha');
  await tap('NMAX 155');
  expect((await register()).motorcycles).toMatchObject([
    { plate: 'ABC12D', brand: 'Yamaha', model: 'NMAX 155' },
  ]);
});

test('a motorcycle left blank is no motorcycle', async () => {
  await typeLuz();
  expect((await register()).motorcycles).toEqual([]);
});

test('a name and a plate are enough', async () => {
  await typeLuz({ Phone: '', Plate: 'qwe45g' });

  expect(await register()).toMatchObject({
    phone: null,
    motorcycles: [{ plate: 'QWE45G', brand: null }],
  });
});

test('a second phone is saved, and a third left blank is none', async () => {
  await typeLuz();
  await tap('Another phone');
  await fill('Phone 2', '(4) 444 1234');
  await tap('Another phone');

  expect((await register()).otherPhones).toEqual(['+576044441234']);
});

test('registering can go straight on to an order', async () => {
  await typeLuz({ Plate: 'qwe45g' });

  await tap('Register and open order');

  expect(await see('Create order')).toBeVisible();
});

test('going on to an order asks for the plate first', async () => {
  await typeLuz();

  await tap('Register and open order');

  expect(await see('An order needs the motorcycle’s plate.')).toBeVisible();
});

test('a motorcycle half filled in is marked', async () => {
  await typeLuz({ Brand: 'AKT', Model: 'NKD 125' });
  await tap('Register');
  expect(await see('This is required.')).toBeVisible();
});

test('the optional details are saved', async () => {
  await typeLuz({ ...NKD, 'National ID': '800.197.268-4' });
  await tap('E-mail, address and notes');
  await fill('Notes', 'Paga con Nequi');
  await tap('Year, colour and mileage');
  await fill('Mileage', '12.600');
  expect(await register()).toMatchObject({
    documentType: 'NIT',
    notes: 'Paga con Nequi',
    motorcycles: [{ currentKm: 12_600 }],
  });
});

describe('with a second motorcycle on the form', () => {
  beforeEach(async () => {
    await typeLuz(NKD);
    await tap('Add another motorcycle');
    await fill('Plate', 'XYZ98A');
    await fill('Brand', 'Benelli');
    await fill('Model', 'TNT 150');
  });

  test('both are registered', async () => {
    expect((await register()).motorcycles).toMatchObject([
      { plate: 'ABC12D' },
      { plate: 'XYZ98A' },
    ]);
  });

  test('removing the first keeps the second', async () => {
    await tap('Remove motorcycle 1');
    expect((await register()).motorcycles).toMatchObject([{ plate: 'XYZ98A' }]);
  });
});

test('nobody is registered without consent', async () => {
  await typeLuz();
  await tap(/The customer consents/);
  await tap('Register');
  await see('Ask the customer for their consent before saving.');
  expect(await bestMatch(admin, 'luz')).toBeUndefined();
});

test.each([
  ['luz marina', 'Name', 'Luz Marina'],
  ['3005550111', 'Phone', '300 555 0111'],
  ['43555111', 'National ID', '43555111'],
  ['abc-12d', 'Plate', 'ABC12D'],
  ['luz 3005550111 abc12d', 'Name', 'Luz'],
])('a fruitless search for %s fills in %s', async (query, label, text) => {
  await searchFor(query);
  await see(/Nobody matches/);
  await tap('Register as new');
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
});

test('a name like José’s offers to give him what was typed', async () => {
  await typeLuz({ Name: 'José Luis Muñoz Peña' });

  await tap(/José Andrés/);
  await tap('Save');
  await see('Customer since');

  expect((await bestMatch(admin, '3005550111')).id).toBe(jose.id);
});

describe('José’s phone', () => {
  test('brings a notice that names him', async () => {
    await typeLuz({ Phone: '3105550142' });
    expect(await see(/José Andrés Muñoz Peña has this phone/)).toBeVisible();
  });

  test('can be saved for Luz too', async () => {
    await typeLuz({ Phone: '3105550142' });
    expect((await register()).phone).toBe(jose.phone);
  });

  test('offers to give him the motorcycle that was typed', async () => {
    await typeLuz({ ...NKD, Phone: '3105550142' });
    await tap('Add this motorcycle to them');
    await tap('Save');
    await see('Customer since');
    expect((await bestMatch(admin, 'abc12d')).id).toBe(jose.id);
  });
});

describe('a known customer’s phone', () => {
  test('gives them the ID and the note that were typed too', async () => {
    const { id } = await newLuz(admin);
    await see('2 registered');
    await typeLuz({ ...NKD, 'National ID': '43555111' });
    await tap('E-mail, address and notes');
    await fill('Notes', 'Paga con Nequi');

    await tap('Add this motorcycle to them');
    await tap('Save');
    await see('Customer since');

    expect(await bestMatch(admin, 'abc12d')).toMatchObject({
      id,
      nationalId: '43555111',
      notes: 'Paga con Nequi',
    });
  });
});

describe('José’s ID', () => {
  beforeEach(() => typeLuz({ 'National ID': '1.020.304.050' }));

  test('is named as his while it is typed', async () => {
    expect(await see(/already belongs to José Andrés/)).toBeVisible();
  });

  test('is refused, and what was typed stays', async () => {
    await tap('Register');
    await waitFor(() =>
      expect(screen.getAllByText(/already belongs to José/)).toHaveLength(2),
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Luz Peña');
  });

  test.each([
    ['another number', () => fill('National ID', '43555111')],
    ['the type CE', () => tap('CE')],
  ])('is no longer named once it is mended with %s', async (_, mend) => {
    await tap('Register');
    await waitFor(() =>
      expect(screen.getAllByText(/already belongs to José/)).toHaveLength(2),
    );

    await mend();

    await waitUntilGone(/already belongs/);
  });

  test('offers his record, from which the form is found as it was', async () => {
    await tap('Open their record');
    await see('Customer since');
    await tap('Back');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Luz Peña');
  });
});

describe('José’s plate', () => {
  beforeEach(() => typeLuz({ Plate: 'kdt-40f' }));

  test('is named as his while it is typed', async () => {
    expect(await see(/KDT40F is already registered to José/)).toBeVisible();
  });

  test('is transferred to Luz with nothing more to type', async () => {
    await tap('Transfer to this customer');
    expect((await register()).motorcycles).toMatchObject([
      { id: jose.motorcycles[0].id, model: 'Boxer CT 100' },
    ]);
  });
});

describe('a plate just registered on another phone', () => {
  beforeEach(async () => {
    await typeLuz(NKD);
    await newCustomer(admin, {
      name: 'Yeison Vásquez',
      motorcycles: [{ plate: 'ABC12D', brand: 'AKT', model: 'NKD 125' }],
    });
    await tap('Register');
    await screen.findByRole('button', { name: 'Register', busy: false });
  });

  test('is refused, naming who has it', async () => {
    expect(await see(/already registered to Yeison/)).toBeVisible();
  });

  test('is no longer marked once its transfer is accepted', async () => {
    await tap('Transfer to this customer');
    await see(/will pass from Yeison/);
    expect(screen.queryAllByText(/already registered/)).toHaveLength(0);
  });
});
