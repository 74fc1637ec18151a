import { stranger } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { MIN_APP_VERSION: '1.9.0' } });

test.each([
  ['1.8.3', 426],
  ['1.9.0', 200],
  ['1.10.0', 200],
])('with a minimum of 1.9.0, version %s gets %i', async (version, status) => {
  const reply = await stranger(server).try('GET', '/health', undefined, {
    'guaya-version': version,
  });

  expect(reply.status).toBe(status);
});

test('a program that names no version is served', async () => {
  expect((await stranger(server).try('GET', '/health')).status).toBe(200);
});
