import { fill, see, tap } from './app';
import { openCustomers } from './search';

export async function openProfile(staff, customer) {
  const phone = await openCustomers(staff);
  await tap(new RegExp(customer.name));
  await see('Customer since');
  return phone;
}

/** Opens the registration form and fills in Luz, with her consent. */
export async function typeLuz(otherFields) {
  await tap('Register customer');
  const fields = { Name: 'Luz Peña', Phone: '300 555 0111', ...otherFields };
  for (const [label, text] of Object.entries(fields)) {
    await fill(label, text);
  }
  await tap(/The customer consents/);
}

export async function bestMatch(staff, query) {
  return (await staff.get(`/customers?q=${query}`)).items[0];
}
