import { Actor } from '../../dev/server/Actor';
import {
  accountFields,
  newOwner,
  PASSWORD,
  stranger,
} from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const register = fields =>
  stranger(server).try(
    'POST',
    '/auth/register',
    accountFields({ role: 'owner', ...fields }),
  );
const signIn = (email, password, through = server) =>
  stranger(through).try('POST', '/auth/login', { email, password });
const renew = ({ signedIn }) =>
  stranger(server).try('POST', '/auth/refresh', {
    refreshToken: signedIn.refreshToken,
  });

describe('creating an account', () => {
  test('tidies the e-mail and the phone', async () => {
    const { body } = await register({
      email: ' Ana@Example.COM ',
      phone: '310-555-0142',
    });
    expect(body.user).toMatchObject({
      email: 'ana@example.com',
      phone: '+573105550142',
    });
  });

  test('names every field at fault', async () => {
    const reply = await register({
      phone: '555 0142',
      password: 'short',
      acceptsPrivacyPolicy: false,
    });
    expect(reply).toMatchObject({
      status: 400,
      body: {
        fields: {
          phone: 'phoneNeedsAreaCode',
          password: 'passwordTooShort',
          acceptsPrivacyPolicy: 'privacyNotAccepted',
        },
      },
    });
  });

  test('refuses an e-mail that is taken', async () => {
    const { user } = await newOwner(server);
    const reply = await register({ email: user.email.toUpperCase() });
    expect(reply).toMatchObject({ status: 409, body: { code: 'emailTaken' } });
  });

  test('cannot make a mechanic', async () => {
    expect((await register({ role: 'mechanic' })).status).toBe(400);
  });

  test('stores the password as an Argon2 hash', async () => {
    const { user } = await newOwner(server);
    const row = await server.db.one(
      'SELECT password_hash FROM users WHERE id = $1',
      [user.id],
    );
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('signing in', () => {
  test('answers with the user and nothing of their password', async () => {
    const { user } = await newOwner(server);
    expect((await signIn(user.email, PASSWORD)).body.user).toEqual(user);
  });

  test('a wrong password and an unknown e-mail get the same 401', async () => {
    const { user } = await newOwner(server);
    const wrong = await signIn(user.email, 'not the password');
    expect(wrong).toMatchObject({
      status: 401,
      body: { code: 'wrongCredentials' },
    });
    expect(await signIn('nobody@example.com', PASSWORD)).toEqual(wrong);
  });
});

describe('after ten wrong passwords', () => {
  let email;

  beforeEach(async () => {
    email = (await newOwner(server)).user.email;
    await Promise.all(
      Array.from({ length: 10 }, () => signIn(email, 'a guess')),
    );
  });

  test('every server process refuses to check another', async () => {
    expect((await signIn(email, PASSWORD, await server.another())).status).toBe(
      429,
    );
  });

  test('the account opens again in fifteen minutes', async () => {
    server.now = new Date('2027-02-02T15:15:00Z');
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an access token lasts fifteen minutes', async () => {
    const { signedIn } = await newOwner(server);
    const { iat, exp } = server.app.jwt.decode(signedIn.accessToken);
    expect(exp - iat).toBe(15 * 60);
  });

  test('one signed with another secret is refused', async () => {
    const elsewhere = await server.another({
      env: { TOKEN_SECRET: 'x'.repeat(32) },
    });
    const { signedIn } = await newOwner(elsewhere);
    expect(
      (await new Actor(server.url, signedIn).try('GET', '/me')).status,
    ).toBe(401);
  });

  test('a refresh token is not stored as it is', async () => {
    const { signedIn } = await newOwner(server);
    const sessions = await server.db.all('SELECT * FROM sessions');
    expect(JSON.stringify(sessions)).not.toContain(signedIn.refreshToken);
  });

  test('a refresh token still works after its reply was lost', async () => {
    const owner = await newOwner(server);
    await renew(owner);
    expect((await renew(owner)).status).toBe(200);
  });

  test('a refresh token lapses after ninety idle days', async () => {
    const owner = await newOwner(server);
    server.now = new Date('2027-05-03T15:00:00Z');
    expect((await renew(owner)).status).toBe(401);
  });

  test('signing out revokes both', async () => {
    const owner = await newOwner(server);
    await owner.post('/auth/logout', {
      refreshToken: owner.signedIn.refreshToken,
    });
    expect((await renew(owner)).status).toBe(401);
    expect((await owner.try('GET', '/me')).status).toBe(401);
  });
});
