import { gunzipSync, gzipSync } from 'node:zlib';
import { newAdmin, newItem } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let admin;

beforeAll(async () => {
  admin = await newAdmin(server);
  for (let n = 0; n < 10; n++) {
    await newItem(admin, { sku: `R-${n}` });
  }
});

function listInventory(headers) {
  return server.app.inject({
    url: '/inventory',
    headers: {
      authorization: `Bearer ${admin.signedIn.accessToken}`,
      ...headers,
    },
  });
}

test.each([
  ['Android', 'gzip'],
  ['iOS', 'gzip, deflate, br'],
])('a large answer reaches %s as gzip', async (_, encodings) => {
  const { rawPayload } = await listInventory({ 'accept-encoding': encodings });
  expect(JSON.parse(gunzipSync(rawPayload)).items).toHaveLength(10);
});

test('a program that asks for no compression gets none', async () => {
  expect((await listInventory()).json().items).toHaveLength(10);
});

test('a compressed request is refused unopened', async () => {
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/auth/refresh',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    payload: gzipSync(
      JSON.stringify({ refreshToken: admin.signedIn.refreshToken }),
    ),
  });
  expect(statusCode).toBe(400);
});

test('an answer carries only the headers that a JSON API needs', async () => {
  expect(Object.keys((await listInventory()).headers).sort()).toEqual([
    'cache-control',
    'connection',
    'content-length',
    'content-type',
    'date',
    'strict-transport-security',
    'x-content-type-options',
  ]);
});
