import { read, utils } from '@e965/xlsx';
import { screen, waitFor } from '@testing-library/react-native';
import { base64Of } from '../../dev/standIns/files';
import { fill, openApp, see, tap } from '../support/app';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { newLuz } from '../support/customers';
import { server } from '../support/runtime';
import { chosenFile, csvBytes } from '../support/spreadsheets';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const HEADER = 'Nombre;Celular;Placa';
const ANA = 'Ana Gil;320 555 0101;ABC12D';

async function pickFile(bytes) {
  const phone = await openApp({ as: admin, tab: 'CustomerBook' });
  phone.fileToPick = chosenFile(bytes);
  await tap('Import customers');
  await tap('Pick a file');
  return phone;
}

async function preview(...lines) {
  const phone = await pickFile(csvBytes(...lines));
  await tap('Continue');
  return phone;
}

async function confirm() {
  await tap(/^Import \d/);
  await tap('Yes, import');
}

async function finishImport() {
  await confirm();
  await see(/customers? saved/);
  return (await admin.get('/customers')).items;
}

test('an empty book leads to the import', async () => {
  await openApp({ as: admin, tab: 'CustomerBook' });

  await tap('Import the ones you have');

  expect(await see('Pick a file')).toBeOnTheScreen();
});

test('the import ends on the filled book', async () => {
  await preview(HEADER, ANA);

  await confirm();
  await tap('See customers');

  expect(await see('Ana Gil')).toBeVisible();
});

test('the preview counts new, completed and skipped', async () => {
  await newLuz(admin);

  await preview(
    HEADER,
    ANA,
    'Ana Gil;;ABC12D',
    'Luz Peña;3005550111;KDT40F',
    'Tía Marta;;',
  );

  for (const name of ['New', 'Completed', 'Skipped']) {
    expect(await screen.findByRole('button', { name })).toHaveTextContent(
      `${name}1`,
    );
  }
});

test('the row says that its plate stays with someone else', async () => {
  await newCustomer(admin);

  await preview(HEADER, 'Ana Gil;3205550101;KDT40F');

  expect(await see(/KDT40F stays with José/)).toBeVisible();
});

test('someone who is unticked is left out', async () => {
  await preview(HEADER, ANA, 'Mamá;3005550111;');

  await tap(/Mamá/);

  expect(await finishImport()).toMatchObject([{ name: 'Ana Gil' }]);
});

test('going back to the columns keeps who is left out', async () => {
  await preview(HEADER, ANA, 'Mamá;3005550111;');
  await tap(/Mamá/);

  await tap('Back');
  await tap('Continue');

  expect(await finishImport()).toMatchObject([{ name: 'Ana Gil' }]);
});

test('everyone can be left out but those whom a search finds', async () => {
  const family = [1, 2, 3, 4, 5].map(n => `Primo ${n};300555011${n};`);
  await preview(HEADER, ANA, ...family);

  await tap('All');
  await fill('Search the list', 'gil');
  await tap('All');

  expect(await finishImport()).toMatchObject([{ name: 'Ana Gil' }]);
});

test('the user adds a second column to the name', async () => {
  await pickFile(csvBytes('Nombre;Familia;Celular', 'Ana;Gil;3205550101'));

  await tap(/^Name/);
  await tap(/Familia/, 'checkbox');
  await tap('Done');
  await tap('Continue');

  expect(await finishImport()).toMatchObject([{ name: 'Ana Gil' }]);
});

test('the skipped rows are shared as a file, each with its reason', async () => {
  const phone = await preview(HEADER, ANA, '=1+1;444 1234;');

  await tap('Share skipped rows');

  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [sheet] = Object.values(read(base64Of(phone.shared[0])).Sheets);
  expect(utils.sheet_to_csv(sheet).split('\n')).toEqual([
    'Nombre,Celular,Placa,Why it was skipped',
    '=1+1,444 1234,,It has no usable phone or plate',
  ]);
});

test('an import confirmed again after a lost reply can still be undone', async () => {
  const phone = await preview(HEADER, ANA);
  phone.network.fault = request =>
    request === 'POST /customers/import' && 'loseReply';
  await confirm();
  await see(/could not reach the server/);
  phone.network.fault = () => undefined;
  await confirm();

  await tap('Undo import');
  await tap('Remove');

  await see('1 customer removed.');
  expect((await admin.get('/customers')).items).toEqual([]);
});

test('an earlier import is undone from the first step, and says who stays', async () => {
  await admin.post('/customers/import', {
    consent: true,
    rows: [
      { name: 'Ana Gil', plate: 'ABC12D' },
      { name: 'Luz Peña', plate: 'KDT40F' },
    ],
  });
  await newOrder(admin, (await admin.get('/customers')).items[0]);
  await openApp({ as: admin, tab: 'CustomerBook' });
  await tap('Import customers');

  await tap('Undo import');
  await tap('Remove');

  expect(
    await see('1 customer removed. 1 stays, being in use.'),
  ).toBeOnTheScreen();
});
