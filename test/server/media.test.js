import { MAX_MEDIA_BYTES } from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import { jpegOf, pdfOf, pngOf } from '../../dev/server/files';
import { HEAVY_REQUESTS } from '../../server/src/http/turns';
import { ONE_PIXEL_PNG } from '../fakes/pictures';
import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
  newOwner,
} from '../support/builders';
import { moveTo } from '../support/orders';
import { setUpServer } from '../support/testServer';

const PNG = pngOf(40);
const JPEG = jpegOf(40);
const PDF = pdfOf(40);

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

const download = (key, signal) =>
  fetch(`${server.url}/media/${key}`, {
    headers: { authorization: `Bearer ${admin.signedIn.accessToken}` },
    signal,
  });

test('downloads that were dropped halfway hold up no later one', async () => {
  const key = await keyOf(pdfOf(MAX_MEDIA_BYTES));
  for (let dropped = 0; dropped < HEAVY_REQUESTS.running; dropped++) {
    const phone = new AbortController();
    await download(key, phone.signal);
    phone.abort();
  }
  expect(await statusesFor(await keyOf(PNG), admin)).toEqual([200]);
});

describe('an upload', () => {
  test.each([
    ['image/png', PNG],
    ['image/jpeg', JPEG],
    ['application/pdf', PDF],
    ['application/pdf', pdfOf(300_000)],
  ])(
    'of %s comes back byte for byte, typed by its content',
    async (type, content) => {
      const reply = await download(await keyOf(content));
      expect(reply.headers.get('content-type')).toBe(type);
      expect(content.equals(Buffer.from(await reply.arrayBuffer()))).toBe(true);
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
    ['a PNG', Buffer.from(ONE_PIXEL_PNG, 'base64').subarray(0, -5)],
    ['a PDF', PDF.subarray(0, -5)],
    ['a JPEG', Buffer.from('ffd8ffda00020102', 'hex')],
    [
      'a JPEG with a whole thumbnail',
      Buffer.from('ffd8ffe10008ffd8ffdaffd9ffda00020102', 'hex'),
    ],
  ])('of %s that is cut short is refused', async (_, content) => {
    expect(await upload(admin, content)).toMatchObject({
      status: 422,
      body: { code: 'mediaIncomplete' },
    });
  });

  test('of a JPEG with a camera’s data after its end is taken', async () => {
    const content = Buffer.from('ffd8ffe000040000ffda000201ffd90102', 'hex');
    expect((await upload(admin, content)).status).toBe(201);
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

describe('with 0.6 MB used of a quota of 1 MB', () => {
  const LARGE = pngOf(600_000);
  let url;

  beforeAll(async () => {
    ({ url } = await server.another({ env: { MEDIA_QUOTA_MB: '1' } }));
  });

  beforeEach(() => upload(admin, LARGE, { kind: 'logo' }));

  test('a file that does not fit is refused', async () => {
    expect(
      await upload(admin.at(url), LARGE, { kind: 'signature' }),
    ).toMatchObject({ status: 413, body: { code: 'mediaQuotaReached' } });
  });

  test('a refused file leaves the one that it would replace', async () => {
    const key = await keyOf(PNG, { kind: 'signature' });
    await upload(admin.at(url), LARGE, { kind: 'signature' });
    expect(await statusesFor(key, admin)).toEqual([200]);
  });

  test('a file can be replaced by one as large', async () => {
    expect((await upload(admin.at(url), LARGE, { kind: 'logo' })).status).toBe(
      201,
    );
  });

  test('another workshop has all of its own', async () => {
    const other = await newAdmin(server);
    expect((await upload(other.at(url), LARGE, { kind: 'logo' })).status).toBe(
      201,
    );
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

  describe('printed at intake', () => {
    const printedAt = orderStatus => ({
      orderId,
      orderVersion: 1,
      orderStatus,
    });
    const order = () => admin.get(`/orders/${orderId}`);

    test.each([
      ['ready', true],
      ['delivered', false],
      ['cancelled', false],
    ])(
      'is current on an order that is then %s: %s',
      async (status, isCurrent) => {
        await upload(admin, PDF, printedAt('received'));
        const moved = await moveTo(admin, { id: orderId }, status);
        expect(moved.receiptIsCurrent).toBe(isCurrent);
      },
    );

    test('is out of date after an edit', async () => {
      await upload(admin, PDF, printedAt('received'));
      await admin.put(`/orders/${orderId}`, { deposit: 10_000, version: 1 });
      expect((await order()).receiptIsCurrent).toBe(false);
    });

    test('is out of date if it arrives after an edit', async () => {
      await admin.put(`/orders/${orderId}`, { deposit: 10_000, version: 1 });
      await upload(admin, PDF, printedAt('received'));
      expect((await order()).receiptIsCurrent).toBe(false);
    });

    test('does not replace the final one by arriving late', async () => {
      await moveTo(admin, { id: orderId }, 'delivered');
      const final = await keyOf(PDF, printedAt('delivered'));
      await upload(admin, PDF, printedAt('received'));
      expect(await order()).toMatchObject({
        receiptKey: final,
        receiptIsCurrent: true,
      });
    });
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
