import { MAX_MEDIA_BYTES } from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
  newOwner,
} from '../support/builders';
import { setUpServer } from '../support/testServer';

const PNG = Buffer.from('\x89PNG\r\n\x1a\n\0\xfe', 'latin1');
const JPEG = Buffer.from('\xff\xd8\xff\xe0', 'latin1');
const PDF = Buffer.from('%PDF-1.4');

const server = setUpServer();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

function upload(staff, content, fields = {}, headers = {}) {
  const form = new FormData();
  form.append('file', new File([content], 'logo.png', { type: 'image/png' }));
  Object.entries(fields).forEach(field => form.append(...field));
  return staff.try('POST', '/media', form, headers);
}

const keyOf = async (content, fields) =>
  (await upload(admin, content, fields)).body.key;
const statusesFor = (key, ...readers) =>
  Promise.all(
    readers.map(
      async reader => (await reader.try('GET', `/media/${key}`)).status,
    ),
  );

describe('an upload', () => {
  test.each([
    ['image/png', PNG],
    ['image/jpeg', JPEG],
    ['application/pdf', PDF],
  ])(
    'of %s comes back byte for byte, typed by its content',
    async (type, content) => {
      const reply = await fetch(`${server.url}/media/${await keyOf(content)}`, {
        headers: { authorization: `Bearer ${admin.signedIn.accessToken}` },
      });
      expect(reply.headers.get('content-type')).toBe(type);
      expect(Buffer.from(await reply.arrayBuffer())).toEqual(content);
    },
  );

  test.each([
    ['a page named as a picture', Buffer.from('<html>')],
    ['an empty file', Buffer.alloc(0)],
    ['a PDF', PDF],
  ])('of %s is no logo', async (_, content) => {
    expect(await upload(admin, content, { kind: 'logo' })).toMatchObject({
      status: 422,
      body: { code: 'mediaTypeRefused' },
    });
  });

  test.each([
    [MAX_MEDIA_BYTES, 201],
    [MAX_MEDIA_BYTES + 1, 413],
  ])('of %i bytes answers %i', async (size, status) => {
    const reply = await upload(admin, Buffer.concat([PDF], size));
    expect(reply.status).toBe(status);
  });

  test.each([
    ['JSON', 'application/json', '{"file":"x"}'],
    ['a form without a boundary', 'multipart/form-data', 'x'],
    ['a form without a file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'a form that is cut short',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1',
    ],
  ])('sent as %s is malformed', async (_, type, body) => {
    const reply = await fetch(`${server.url}/media`, {
      method: 'POST',
      body,
      headers: {
        authorization: `Bearer ${admin.signedIn.accessToken}`,
        'content-type': type,
      },
    });
    expect(reply.status).toBe(400);
  });

  test.each([
    ['that is the logo stays', 0, 200],
    ['that was given no use goes', 1, 404],
    ['that is among the newest 20 stays', 2, 200],
  ])('%s after 21 loose files', async (_, index, status) => {
    const keys = [await keyOf(PNG, { kind: 'logo' })];
    for (let count = 0; count < 21; count++) {
      keys.push(await keyOf(PDF));
    }
    expect((await admin.try('GET', `/media/${keys[index]}`)).status).toBe(
      status,
    );
  });

  test('that is retried late does not undo a newer one', async () => {
    const once = { 'idempotency-key': randomUUID() };
    await upload(admin, PNG, { kind: 'logo' }, once);
    const newer = await keyOf(JPEG, { kind: 'logo' });
    await upload(admin, PNG, { kind: 'logo' }, once);
    expect((await admin.get('/workshop')).logoKey).toBe(newer);
  });
});

describe('the logo', () => {
  test('is readable by an owner', async () => {
    const key = await keyOf(PNG, { kind: 'logo' });
    expect(await statusesFor(key, await newOwner(server))).toEqual([200]);
  });

  test('leaves no file behind when it is replaced', async () => {
    const old = await keyOf(PNG, { kind: 'logo' });
    await keyOf(JPEG, { kind: 'logo' });
    expect(await statusesFor(old, admin)).toEqual([404]);
  });

  test('can be removed', async () => {
    await keyOf(PNG, { kind: 'logo' });
    await admin.delete('/workshop/branding/logo');
    expect((await admin.get('/workshop')).logoKey).toBeNull();
  });

  test("is not a mechanic's to change", async () => {
    const reply = await upload(await newMechanic(admin), PNG, { kind: 'logo' });
    expect(reply.status).toBe(403);
  });
});

test("the signature is readable by the workshop's staff alone", async () => {
  const key = await keyOf(PNG, { kind: 'signature' });
  const readers = await Promise.all([
    newMechanic(admin),
    newOwner(server),
    newAdmin(server),
  ]);
  expect(await statusesFor(key, ...readers)).toEqual([200, 404, 404]);
});

describe('a receipt', () => {
  let mechanic;
  let customer;
  let orderId;

  beforeEach(async () => {
    mechanic = await newMechanic(admin, { canCreateOrders: true });
    customer = await newCustomer(admin);
    orderId = (await newOrder(mechanic, customer)).id;
  });

  test('is attached to its order by the same request', async () => {
    const { body } = await upload(mechanic, PDF, { orderId });
    expect((await admin.get(`/orders/${orderId}`)).receiptKey).toBe(body.key);
  });

  test('is readable only by those who see its order', async () => {
    const key = await keyOf(PDF, { orderId });
    const others = await Promise.all([newMechanic(admin), newAdmin(server)]);
    expect(await statusesFor(key, admin, mechanic, ...others)).toEqual([
      200, 200, 404, 404,
    ]);
  });

  test("cannot be attached to another workshop's order", async () => {
    const reply = await upload(await newAdmin(server), PDF, { orderId });
    expect(reply.status).toBe(404);
  });

  test('that arrives after its customer was erased is not kept', async () => {
    await admin.delete(`/customers/${customer.id}`);
    expect((await upload(admin, PDF, { orderId })).status).toBe(404);
  });
});
