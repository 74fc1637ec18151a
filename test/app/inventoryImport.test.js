import { fireEvent, screen } from '@testing-library/react-native';
import { see, server, tap } from '../support/app';
import { newAdmin, newItem } from '../support/builders';
import { pickForImport } from '../support/inventoryScreens';
import { csvBytes, excelBytes } from '../support/spreadsheets';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const pickCsv = (...lines) => pickForImport(admin, csvBytes(...lines));

async function finishImport() {
  await tap(/^Import \d/);
  await see(/items? saved/);
  return (await admin.get('/inventory')).items;
}

test('the user picks the sheet when the first holds instructions', async () => {
  const header = ['Nombre', 'Cantidad'];
  await pickForImport(
    admin,
    excelBytes({
      Instrucciones: [['Llene una hoja por sede']],
      Centro: [header, ['Aceite', 1]],
      Bodega: [header, ['Bujía', 2]],
    }),
  );
  await tap('Bodega');
  await tap('Continue');
  expect(await finishImport()).toMatchObject([{ name: 'Bujía' }]);
});

test('a column with an unknown heading is mapped by hand', async () => {
  await pickCsv('Nombre;Precio;En vitrina', 'Aceite;32.000;7');
  await tap(/^Quantity/);
  await tap(/^En vitrina/);
  await tap('Continue');
  expect(await finishImport()).toMatchObject([{ qty: 7, price: 32_000 }]);
});

test('the user can say that the first row is headings', async () => {
  await pickCsv('Lo que hay', 'Aceite');
  await tap('Row 1 holds the headings');
  await tap('Continue');
  expect(await finishImport()).toMatchObject([{ name: 'Aceite' }]);
});

test('the user says how much 1.500 is when the file does not', async () => {
  await pickCsv('Nombre;Cantidad', 'Tuerca;1.500');
  await see('In this file, how much is “1.500”?');
  await tap('1500');
  await tap('Continue');
  expect(await finishImport()).toMatchObject([{ qty: 1_500 }]);
});

test('the preview sets updated items apart from new ones', async () => {
  await newItem(admin);
  await pickCsv(
    'Código;Nombre;Precio',
    'ACE-20W50;Aceite;35.000',
    'B;Bujía;9.900',
  );
  await tap('Continue');
  await see('1 item will be added.');
  await tap(/^Updated/);
  expect(await see(/SKU: ACE-20W50 · Price: \$\s35.000/)).toBeVisible();
});

test('the preview says that the later of two rows with one SKU wins', async () => {
  await pickCsv('Código;Nombre;Cantidad', 'A;Aceite;1', 'A;Aceite;2');
  await tap('Continue');
  await see(/Row 3 replaces it/);
  expect(await finishImport()).toMatchObject([{ qty: 2 }]);
});

test('the preview asks for the SKU of a name that several items have', async () => {
  await newItem(admin);
  await newItem(admin, { sku: 'B' });
  await pickCsv('Nombre;Precio', 'Aceite 20W50;35.000');

  await tap('Continue');

  expect(await see(/Several items have this name/)).toBeVisible();
});

test('going back from the preview keeps the mapping', async () => {
  await pickCsv('Nombre;Precio', 'Aceite;32.000');
  await tap(/^Cost/);
  await tap(/^Precio/);
  await tap('Continue');
  await see('1 item will be added.');
  await tap('Back');
  expect(
    await screen.findByRole('button', { name: /^Cost/ }),
  ).toHaveTextContent(/Precio: 32.000/);
});

test('7,023 rows are refused, naming the count and the limit', async () => {
  await pickCsv('Nombre;Cantidad', ...Array(7_023).fill('Aceite;1'));
  await see(/7.023 rows, and the limit is 5.000/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a file over 5 MB is refused', async () => {
  await pickForImport(admin, new Uint8Array(5 * 1024 * 1024 + 1));
  expect(await see(/larger than 5 MB/)).toBeVisible();
});

test('a CSV that is not UTF-8 says how to save it', async () => {
  await pickForImport(admin, Buffer.from('Nombre\nPiñón', 'latin1'));
  expect(
    await see(/Pick the Excel file, or save it as “CSV UTF-8”/),
  ).toBeVisible();
});

test('confirming again after a lost reply doubles nothing', async () => {
  const phone = await pickCsv('Aceite;1,5;32.000');
  phone.network.fault = request =>
    request === 'POST /inventory/import' && 'loseReply';
  await tap('Continue');
  await tap('Import 1 item');
  await see(/could not reach the server/);
  phone.network.fault = () => undefined;
  expect(await finishImport()).toHaveLength(1);
});

test('confirming shows progress until the server answers', async () => {
  await pickCsv('Aceite;1,5;32.000');
  await tap('Continue');
  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 item' }));
  expect(
    screen.getByRole('progressbar', { name: 'Sending the rows' }),
  ).toBeVisible();
  await see('1 item saved');
});

test('offline, confirming is disabled and says why', async () => {
  const phone = await pickCsv('Aceite;1,5;32.000');
  await tap('Continue');
  await see('1 item will be added.');
  await phone.network.setOnline(false);
  await see('You need a connection to do this.');
  expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeDisabled();
});
