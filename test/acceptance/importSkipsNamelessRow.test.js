import { see, server, tap } from '../support/app';
import { newAdmin } from '../support/builders';
import { pickForImport } from '../support/inventoryScreens';
import { csvBytes } from '../support/spreadsheets';

const TEN_ROWS = csvBytes(
  'sku,name,qty,price',
  'A-1,Aceite 20W50,12,32000',
  'A-2,Bujía NGK,30,9900',
  'A-3,Cadena 428,4,58000',
  'A-4,,7,15000',
  'A-5,Filtro de aire,6,21000',
  'A-6,Guaya de freno,9,12000',
  'A-7,Kit de arrastre,3,135000',
  'A-8,Llanta 90/90,2,148000',
  'A-9,Manigueta,11,14000',
  'A-10,Pastillas de freno,8,26000',
);

test('check 9: a CSV of 10 rows, one without a name, previews 1 error and saves 9 items', async () => {
  const admin = await newAdmin(server);
  await pickForImport(admin, TEN_ROWS);
  await tap('Continue');

  await see('1 error. That row will be skipped.');
  await see('Name is missing');
  await see('Row 5');

  await tap('Import 9 items');
  await see('9 items saved');
  await tap('See inventory');
  await see('Bujía NGK');
  expect((await admin.get('/inventory')).items).toHaveLength(9);
});
