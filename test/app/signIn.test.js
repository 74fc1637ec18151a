import { screen } from '@testing-library/react-native';
import { inMemoryAccounts } from '../fakes/accounts';
import { fakeNetwork } from '../fakes/network';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see, tap } from '../support/app';
import { accountFields, PASSWORD } from '../support/builders';

const camila = accountFields({ email: 'camila@example.com', role: 'owner' });

function openWelcome(state, settings) {
  const network = fakeNetwork(inMemoryAccounts([camila]));
  return openApp({ phone: fakePhone({ network, ...state }), settings });
}

async function signIn(email, password) {
  await tap('Sign in');
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

async function fillNewAccount(email) {
  await tap('Create account');
  await tap('I own a motorcycle');
  await fill('Full name', 'Luz Peña');
  await fill('E-mail', email);
  await fill('Mobile', '310 555 0142');
  await fill('Password', PASSWORD);
}

test('an owner signs in, however the e-mail is cased or spaced', async () => {
  await openWelcome();
  await signIn(' Camila@Example.com ', PASSWORD);
  expect(
    await screen.findByRole('tab', { name: 'My motorcycles' }),
  ).toBeSelected();
});

test('a wrong password is explained, and the e-mail stays', async () => {
  await openWelcome();
  await signIn(camila.email, 'not the password');
  await see('The e-mail or the password is wrong.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(camila.email);
});

test('an unreachable server shows a retry notice', async () => {
  const phone = await openWelcome();
  phone.network.fault = () => 'dropRequest';
  await signIn(camila.email, PASSWORD);
  expect(await see(/could not reach the server.*try again/)).toBeVisible();
});

test('tokens are kept in the keychain and nowhere else', async () => {
  const phone = await openWelcome();
  await signIn(camila.email, PASSWORD);
  await screen.findAllByRole('tab');
  expect(phone.keychain).toContain('fixed refresh token');
  expect([...phone.stored.values()].join()).not.toContain('token');
});

test('the sign-in screen says whom to ask about a forgotten password', async () => {
  await openWelcome({}, { supportContact: 'ayuda@example.com' });
  await tap('Sign in');
  expect(await see(/Ask ayuda@example.com/)).toBeVisible();
});

test('a new owner creates an account', async () => {
  await openWelcome();
  await fillNewAccount('luz@example.com');
  await tap(/I consent/);
  await tap('Create account');
  expect(
    await screen.findByRole('tab', { name: 'My motorcycles' }),
  ).toBeSelected();
});

test('no account is created until the consent is ticked', async () => {
  const phone = await openWelcome();
  await fillNewAccount('luz@example.com');
  await tap('Create account');
  await see('Accept the privacy notice to continue.');
  expect(phone.network.requests).toEqual([]);
});

test('an e-mail that is taken is marked on its field and above the button', async () => {
  await openWelcome();
  await fillNewAccount(camila.email);
  await tap(/I consent/);
  await tap('Create account');
  expect(await screen.findAllByText(/already exists/)).toHaveLength(2);
});

test('going back from a half-filled form asks first', async () => {
  await openWelcome();
  await fillNewAccount('luz@example.com');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Luz Peña');
});

test('a phone in any language but English gets Spanish', async () => {
  await openWelcome({ language: 'pt' });
  expect(await see('Iniciar sesión')).toBeVisible();
});
