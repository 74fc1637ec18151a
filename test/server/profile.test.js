import { Actor } from '../../dev/server/Actor';
import { runOperatorCommand } from '../../server/src/profile/operator';
import { newOwner, PASSWORD, stranger } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await newOwner(server);
});

const signIn = password =>
  stranger(server).try('POST', '/auth/login', {
    email: owner.user.email,
    password,
  });
const edit = fields => owner.try('PUT', '/me', { ...owner.user, ...fields });
const changePassword = password =>
  owner.try('POST', '/me/password', {
    password,
    newPassword: 'otra clave larga',
  });
const operate = (...words) => runOperatorCommand(server.db, words);

describe('editing the profile', () => {
  test('saves the name and the phone', async () => {
    await edit({ name: 'Camila Torres Ruiz', phone: '320 555 0101' });
    expect(await owner.get('/me')).toMatchObject({
      name: 'Camila Torres Ruiz',
      phone: '+573205550101',
    });
  });

  test('cannot change the role', async () => {
    expect((await edit({ role: 'admin' })).body.role).toBe('owner');
  });

  test("refuses another account's e-mail", async () => {
    const other = await newOwner(server);
    expect(
      (await edit({ email: other.user.email, password: PASSWORD })).body.fields,
    ).toEqual({
      email: 'emailOfAnother',
    });
  });

  test('from a stale version gets 409', async () => {
    await edit({ name: 'Camila Ruiz' });
    expect((await edit({ name: 'Camila Díaz' })).status).toBe(409);
  });
});

describe('changing the e-mail', () => {
  const changeEmail = password =>
    edit({ email: `nuevo.${owner.user.email}`, password });

  test('asks for the password', async () => {
    expect((await changeEmail()).body.fields).toEqual({
      password: 'passwordNeeded',
    });
  });

  test('with a wrong password changes nothing', async () => {
    await changeEmail('a guess');

    expect((await owner.get('/me')).email).toBe(owner.user.email);
  });

  test('works with the right one', async () => {
    expect((await changeEmail(PASSWORD)).body.email).toMatch(/^nuevo/);
  });
});

describe('changing the password', () => {
  test('to the current one is refused', async () => {
    const reply = await owner.try('POST', '/me/password', {
      password: PASSWORD,
      newPassword: PASSWORD,
    });

    expect(reply.body.fields).toEqual({ newPassword: 'passwordUnchanged' });
  });

  test('works while someone else is guessing it', async () => {
    await Promise.all(Array.from({ length: 10 }, () => signIn('a guess')));

    expect((await changePassword(PASSWORD)).status).toBe(204);
  });
  test('needs the current one', async () => {
    expect((await changePassword('a guess')).body.code).toBe('wrongPassword');
  });

  test('lets the new one sign in', async () => {
    await changePassword(PASSWORD);

    expect((await signIn('otra clave larga')).status).toBe(200);
  });

  test('refuses the old one', async () => {
    await changePassword(PASSWORD);

    expect((await signIn(PASSWORD)).status).toBe(401);
  });

  test('keeps this phone signed in', async () => {
    await changePassword(PASSWORD);

    expect((await owner.try('GET', '/me')).status).toBe(200);
  });

  test('signs out the other phones', async () => {
    const otherPhone = new Actor(server.url, (await signIn(PASSWORD)).body);
    await changePassword(PASSWORD);
    expect((await otherPhone.try('GET', '/me')).status).toBe(401);
  });

  test('is throttled like signing in', async () => {
    await Promise.all(
      Array.from({ length: 10 }, () => changePassword('a guess')),
    );
    expect((await changePassword(PASSWORD)).status).toBe(429);
  });
});

describe('an operator', () => {
  test('resets a password, which works even after too many guesses', async () => {
    await Promise.all(Array.from({ length: 10 }, () => signIn('a guess')));
    const said = await operate(
      'reset-password',
      owner.user.email.toUpperCase(),
    );
    expect((await signIn(said.split(' ').at(-1))).status).toBe(200);
  });

  test('signs out every phone by resetting a password', async () => {
    await operate('reset-password', owner.user.email);
    expect((await owner.try('GET', '/me')).status).toBe(401);
  });

  test('deletes an account', async () => {
    await operate('delete-account', owner.user.email);
    expect((await signIn(PASSWORD)).status).toBe(401);
  });

  test('is told when no account has the e-mail', async () => {
    await expect(
      operate('reset-password', 'nadie@example.com'),
    ).rejects.toThrow('No account has the e-mail nadie@example.com.');
  });
});
