import * as library from '@e965/xlsx';
import { bogotaDay, CUSTOMER_IMPORT_LIMITS } from '@guaya/domain';
import { customerWorkbook } from '@spreadsheets/customerWorkbook';
import { readSpreadsheet } from '@spreadsheets/reading';
import { writeWorkbook } from '@spreadsheets/writing';
import { toByteArray } from 'base64-js';
import { createInstance } from 'i18next';
import { inventCustomers } from '../../dev/demo/people';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { server } from '../support/runtime';
import { readCustomersIn } from '../support/spreadsheets';

const AWKWARD_CUSTOMERS = [
  {
    name: 'Domicilios Ya S.A.S.',
    nationalId: '800.197.268-4',
    phone: '604 444 1234',
    otherPhones: ['3115550143', '3005550111'],
    email: 'flota@example.com',
    address: 'Cra 70 # 44-21',
    notes: 'Paga a 30 días.\n\n=Pedir "orden de compra"',
    motorcycles: [
      {
        plate: 'XYZ98A',
        brand: 'yamaha',
        model: '2008',
        year: 2019,
        color: 'Roja',
        currentKm: 0,
      },
      { plate: 'ABC123', model: 'boxer ct100' },
    ],
  },
  { name: 'Yeison QWE45G', phone: null, motorcycles: [{ plate: 'QWE45G' }] },
  { name: 'Luis Gil', nationalId: '554433', motorcycles: [] },
  { name: 'Luis Gil', nationalId: 'CE 554433', motorcycles: [] },
  {
    name: 'Marta O’Byrne',
    documentType: 'passport',
    nationalId: 'CC0012345',
    motorcycles: [],
  },
];

/** The book without what only its own workshop has: ids, versions and times of day. */
async function contentsOf(staff) {
  const { customers } = await staff.get('/customers/changes');
  const contents = JSON.stringify(customers, (field, value) => {
    if (['id', 'version', 'orderStatus'].includes(field)) {
      return undefined;
    }
    return field.endsWith('At') && value ? bogotaDay(value) : value;
  });
  return new Set(JSON.parse(contents));
}

test.each(Object.entries({ es, en }))(
  'an export in %s, imported into an empty workshop, gives the same book',
  async (lng, translation) => {
    const t = await createInstance().init({
      lng,
      resources: { [lng]: { translation } },
    });
    const [first, second] = [await newAdmin(server), await newAdmin(server)];
    await newOrder(first, await newCustomer(first));
    for (const customer of [...AWKWARD_CUSTOMERS, ...inventCustomers(30, 14)]) {
      await newCustomer(first, customer);
    }
    const { customers } = await first.get('/customers/changes');
    const file = toByteArray(
      await writeWorkbook(customerWorkbook(customers, t)),
    );

    const { rows } = readCustomersIn(
      readSpreadsheet(library, file, CUSTOMER_IMPORT_LIMITS),
    );
    await second.post('/customers/import', { consent: true, rows });

    expect(await contentsOf(second)).toEqual(await contentsOf(first));
  },
);
