import { fill, openApp, see, tap } from './app';

/** Opens Customers, and waits until the phone has its copy of the book. */
export async function openBook(staff) {
  const phone = await openApp({ as: staff });
  await tap('Customers', 'tab');
  await see(/^\d+ registered$/);
  return phone;
}

export async function openProfile(staff, customer) {
  const phone = await openBook(staff);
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
