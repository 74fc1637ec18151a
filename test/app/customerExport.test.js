import { read, utils } from '@e965/xlsx';
import { screen, waitFor } from '@testing-library/react-native';
import { base64Of } from '../../dev/standIns/files';
import { server, tap } from '../support/app';
import { newAdmin, newCustomer, newMechanic } from '../support/builders';
import { newLuz } from '../support/customers';
import { openCustomers } from '../support/search';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

async function exportSheets() {
  const phone = await openCustomers(admin);
  await tap('Export to Excel');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return read(base64Of(phone.shared[0]), { cellNF: true }).Sheets;
}

test('the export lists every customer in alphabetical order', async () => {
  await newLuz(admin);
  await newCustomer(admin);
  const { Customers } = await exportSheets();
  expect(utils.sheet_to_json(Customers)).toMatchObject([
    { Name: 'José Andrés Muñoz Peña', Plates: 'KDT40F' },
    { Name: 'Luz Peña', Phone: '300 555 0111' },
  ]);
});

test('the export lists each motorcycle with its customer', async () => {
  await newLuz(admin, {
    motorcycles: [
      { plate: 'ABC12D', brand: 'AKT', model: 'NKD 125', currentKm: 12_600 },
    ],
  });
  const { Motorcycles } = await exportSheets();
  expect(utils.sheet_to_json(Motorcycles)).toMatchObject([
    { Plate: 'ABC12D', Mileage: 12_600, Name: 'Luz Peña' },
  ]);
});

test.each(['=1+1', '000856'])('%s is exported as text', async name => {
  await newLuz(admin, { name });
  const {
    t: type,
    v: value,
    z: format,
    f: formula,
  } = (await exportSheets()).Customers.A2;
  expect({ type, value, format, formula }).toEqual({
    type: 's',
    value: name,
    format: '@',
  });
});

test('a mechanic is not offered the export', async () => {
  await newLuz(admin);
  await openCustomers(await newMechanic(admin, { canCreateOrders: true }));
  expect(screen.queryByLabelText('Export to Excel')).toBeNull();
});
