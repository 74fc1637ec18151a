import { see, server, tap } from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { openCustomers, seeProfileOf } from '../support/search';

const TAG = '04A2249B5C6180';

test('check 10: scanning a tag linked to a plate opens that motorcycle’s customer', async () => {
  const admin = await newAdmin(server);
  await newLuz(admin);
  const jose = await newCustomer(admin);
  await admin.put(`${motorcyclePath(jose)}/tag`, { nfcTagId: TAG });
  await openCustomers(admin, { tagId: TAG });

  await tap('Scan tag');

  expect(await seeProfileOf(jose)).toBeVisible();
  expect(await see(/KDT\s40F/)).toBeVisible();
});
