import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { checkBuildSettings } from '../../src/runtime/buildSettings';
import { accountCalls } from '../../src/services/accounts.service';
import { fakeNetwork } from '../fakes/network';
import { fakePhone } from '../fakes/phone';
import { openApp } from '../support/app';
import { newOwner } from '../support/builders';
import { server, startRuntime } from '../support/runtime';

let owner;

beforeEach(async () => {
  owner = await newOwner(server);
});

async function withExpiredToken(phone) {
  return startRuntime(phone, {
    signedIn: { ...owner.signedIn, accessToken: 'expired' },
  });
}

function phoneBehindAProxyThatAnswers(status, data) {
  const refusal = new AxiosError('', '', undefined, undefined, {
    status,
    data,
  });
  return fakePhone({ network: fakeNetwork(() => Promise.reject(refusal)) });
}

const whoAmI = runtime =>
  runtime.client.send(accountCalls.me()).catch(failure => failure);

test('calls that meet an expired token share one renewal', async () => {
  const phone = fakePhone();
  const runtime = await withExpiredToken(phone);
  const answers = await Promise.all([whoAmI(runtime), whoAmI(runtime)]);
  expect(answers).toEqual([owner.user, owner.user]);
  expect(
    phone.network.requests.filter(line => line.includes('refresh')),
  ).toHaveLength(1);
});

test('a download renews an expired token too, and reads its refusal', async () => {
  const runtime = await withExpiredToken(fakePhone());
  const call = { method: 'GET', path: `/media/${owner.user.id}`, binary: true };
  await expect(runtime.client.send(call)).rejects.toThrow('notFound');
});

test.each(['timeOut', 'dropRequest', 'loseReply'])(
  'a renewal that meets %s signs nobody out',
  async fault => {
    const phone = fakePhone();
    const runtime = await withExpiredToken(phone);
    phone.network.fault = request => request.includes('refresh') && fault;
    await whoAmI(runtime);
    phone.network.fault = () => undefined;
    expect(await whoAmI(runtime)).toEqual(owner.user);
  },
);

test.each([
  ['a 503 from the server', 503, { code: 'unavailable', message: '' }],
  ["a Wi-Fi portal's 401", 401, '<html>Log in</html>'],
])('%s signs nobody out', async (_, status, data) => {
  const runtime = await startRuntime(
    phoneBehindAProxyThatAnswers(status, data),
    owner,
  );
  await whoAmI(runtime);
  expect(runtime.account.user).toEqual(owner.user);
});

test("a proxy's size limit counts as a refusal, so that it blocks no other change", async () => {
  const runtime = await startRuntime(
    phoneBehindAProxyThatAnswers(413, '<html>'),
    owner,
  );
  expect((await whoAmI(runtime)).isRefusal).toBe(true);
});

describe('a revoked refresh token', () => {
  let phone, runtime;

  beforeEach(async () => {
    phone = fakePhone();
    runtime = await startRuntime(phone, owner);
    await owner.post('/auth/logout', owner.signedIn);
    await whoAmI(runtime);
  });

  test('signs the user out', () => {
    expect(runtime.account.user).toBeNull();
  });

  test('empties the keychain', () => {
    expect(phone.keychain).toBeNull();
  });
});

describe('signing out offline', () => {
  let phone;

  beforeEach(async () => {
    phone = fakePhone();
    const runtime = await startRuntime(phone, owner);
    await phone.network.setOnline(false);
    await runtime.account.signOut();
    await openApp({ phone });
    await phone.network.setOnline(true);
  });

  test('ends the session once the signal is back, even after a restart', () =>
    waitFor(async () =>
      expect((await owner.try('GET', '/me')).status).toBe(401),
    ));

  test('leaves the keychain empty by then', () =>
    waitFor(() => expect(phone.keychain).toBeNull()));
});

test("one user's silenced notifications do not pass to the next", async () => {
  const runtime = await startRuntime(fakePhone(), owner);
  await runtime.changePreferences({ notifications: false });

  await runtime.account.signOut();

  expect(runtime.store.getState().preferences.notifications).toBe(true);
});

test("signing in cancels the last user's reminders, even if they never signed out", async () => {
  const phone = fakePhone();
  await phone.notifier.schedule(
    'motorcycle:1',
    new Date('2099-01-01'),
    'HJK21E',
    '',
  );
  await startRuntime(phone, owner);
  expect(phone.notifier.pending.size).toBe(0);
});

test('a call times out at 15 s', async () => {
  const network = fakeNetwork(async ({ timeout }) => ({
    status: 200,
    data: { timeout },
  }));
  const runtime = await startRuntime(fakePhone({ network }), owner);
  expect(await whoAmI(runtime)).toEqual({ timeout: 15_000 });
});

test('a release build refuses an address without https', () => {
  expect(() =>
    checkBuildSettings({ apiUrl: 'http://api.example.com' }, 'release'),
  ).toThrow('https');
});
