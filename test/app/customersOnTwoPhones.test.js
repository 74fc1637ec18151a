import { waitFor } from '@testing-library/react-native';
import { returnToForeground, see, server, tap } from '../support/app';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { openProfile } from '../support/counter';
import { newLuz } from '../support/customers';

let admin;
let jose;
let phone;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
  await newOrder(admin, jose);
  phone = await openProfile(admin, jose);
});

function storedText() {
  return [...phone.stored.values()].join();
}

describe('an edit made on another phone', () => {
  const editElsewhere = () =>
    admin.put(`/customers/${jose.id}`, { ...jose, name: 'José Cano' });

  test('reaches the profile that is open', async () => {
    await editElsewhere();
    await returnToForeground();
    expect(await see('José Cano')).toBeVisible();
  });

  test('is on the profile when it is opened again offline', async () => {
    await tap('Back');
    await editElsewhere();
    await returnToForeground();
    await see('José Cano');
    await phone.network.setOnline(false);
    await tap(/José Cano/);
    await see('Customer since');
    expect(await see('José Cano')).toBeVisible();
  });
});

describe('a customer whose profile was opened leaves the phone’s storage', () => {
  beforeEach(async () => {
    await waitFor(() => expect(storedText()).toContain('Le suena la cadena'));
    await tap('Back');
  });

  test('when erased on another phone', async () => {
    await admin.delete(`/customers/${jose.id}`);
    await returnToForeground();
    await waitFor(() => expect(storedText()).not.toMatch(/Muñoz|KDT40F/));
  });

  test('when merged into another record there', async () => {
    const kept = await newLuz(admin);
    await admin.post(`/customers/${kept.id}/merge`, { duplicateId: jose.id });
    await returnToForeground();
    await waitFor(() => expect(storedText()).not.toContain('Muñoz'));
  });
});
