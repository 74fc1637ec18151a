import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import { newAdmin, newCustomer, newOwner, PASSWORD } from '../support/builders';
import { newRider } from '../support/garage';

async function openMenu(as) {
  const phone = await openApp({
    as: as ?? (await newOwner(server)),
    tab: 'More',
  });
  return phone;
}

async function renameSelf(name) {
  await tap('Profile');
  await fill('Full name', name);
  await tap('Save');
}

async function deleteAccount(password) {
  await tap('Delete account');
  await fill('Password', password);
  await tap('Delete my account');
}

test('an edited profile shows in the menu', async () => {
  await openMenu();
  await renameSelf('Camila Ruiz');
  expect(await see('Camila Ruiz')).toBeVisible();
});

test('the e-mail is changed with the password', async () => {
  const owner = await newOwner(server);
  await openMenu(owner);
  await tap('Profile');
  await tap(/Change e-mail/);

  await fill('New e-mail', `nuevo.${owner.user.email}`);
  await fill('Password', PASSWORD);
  await tap('Save');

  await see('E-mail changed');
  expect((await owner.get('/me')).email).toBe(`nuevo.${owner.user.email}`);
});

test('a changed password signs in', async () => {
  const owner = await newOwner(server);
  await openMenu(owner);
  await tap('Change password');
  await fill('Current password', PASSWORD);
  await fill('New password', 'otra clave larga');
  await tap('Save');
  await see('Password changed');
  expect(
    await owner.post('/auth/login', {
      email: owner.user.email,
      password: 'otra clave larga',
    }),
  ).toHaveProperty('accessToken');
});

test('a chosen language outlasts a restart', async () => {
  const phone = await openMenu();
  await tap('Español');
  await see('Cerrar sesión');
  await openApp({ phone });
  expect(await screen.findByRole('tab', { name: 'Mis motos' })).toBeVisible();
});

test.each([
  ['whom to ask', 'supportContact'],
  ['who answers for the data', 'dataController'],
])('the privacy notice says %s', async (_, setting) => {
  await openApp({ settings: { [setting]: 'Rodar SAS' } });
  await tap('Create account');
  await tap('Read the privacy notice');
  expect(await see(/Rodar SAS/)).toBeVisible();
});

test('signing out with no signal to sign in again asks first', async () => {
  const phone = await openMenu();
  await phone.network.setOnline(false);
  await tap('Sign out');
  expect(await see(/cannot sign in again/)).toBeVisible();
});

test('signing out with a change waiting asks first', async () => {
  const phone = await openMenu();
  await phone.network.setOnline(false);
  await renameSelf('Camila Ruiz');
  await see('1 change to send');
  await tap('Sign out');
  expect(await see(/1 change is only on this phone/)).toBeVisible();
});

test('signing out leaves nothing of the workshop on the phone', async () => {
  const admin = await newAdmin(server);
  await newCustomer(admin);
  const phone = await openMenu(admin);
  const everythingStored = () =>
    [...phone.stored.values(), phone.keychain].join();
  await waitFor(() => expect(everythingStored()).toContain('Muñoz'));
  await tap('Sign out');
  await waitFor(() =>
    expect(everythingStored()).not.toMatch(/Muñoz|Marta|Motos La 70|Token/),
  );
});

describe('deleting the account', () => {
  test('with a wrong password says so and keeps the user signed in', async () => {
    const phone = await openMenu();
    await deleteAccount('a guess');
    await see('This is not your password.');
    expect(phone.keychain).not.toBeNull();
  });

  test('empties the keychain', async () => {
    const phone = await openMenu();

    await deleteAccount(PASSWORD);

    await see('Your account has been deleted');
    expect(phone.keychain).toBeNull();
  });

  test('withdraws scheduled notifications', async () => {
    const phone = await openMenu(await newRider());
    await waitFor(() => expect(phone.notifier.pending.size).toBeGreaterThan(0));
    await deleteAccount(PASSWORD);
    await see('Your account has been deleted');
    expect(phone.notifier.pending.size).toBe(0);
  });

  test('offers an admin the customer export first', async () => {
    const admin = await newAdmin(server);
    await newCustomer(admin);
    const phone = await openMenu(admin);
    await tap('Delete account');
    await tap('Export customers first');
    await waitFor(() => expect(phone.shared[0].name).toMatch(/\.xlsx$/));
  });
});
