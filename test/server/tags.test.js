import { newAdmin, newCustomer } from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const TAG = '04A2249B5C6180';

let admin, jose, luz;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
  luz = await newLuz(admin, {
    motorcycles: [{ plate: 'HJK21E', brand: 'AKT', model: 'NKD 125' }],
  });
  await link(admin, jose);
});

function link(staff, customer, fields) {
  return staff.try('PUT', `${motorcyclePath(customer)}/tag`, {
    nfcTagId: TAG,
    ...fields,
  });
}

async function idsWithTag(staff, tag = TAG) {
  const { items } = await staff.get(`/customers?tag=${tag}`);
  return items.map(({ id }) => id);
}

test('a linked tag finds its customer, in either case', async () => {
  expect(await idsWithTag(admin, TAG.toLowerCase())).toEqual([jose.id]);
});

test('a tag resolves only in its own workshop', async () => {
  expect(await idsWithTag(await newAdmin(server))).toEqual([]);
});

test('another workshop can link the same tag to its own record', async () => {
  const other = await newAdmin(server);

  expect((await link(other, await newCustomer(other))).status).toBe(200);
});

test('another workshop’s motorcycle cannot be tagged', async () => {
  expect((await link(await newAdmin(server), luz)).status).toBe(404);
});

test('a replaced tag finds nobody', async () => {
  await link(admin, jose, { nfcTagId: '04FFFFFFFFFF01' });

  expect(await idsWithTag(admin)).toEqual([]);
});

test('an unlinked tag finds nobody', async () => {
  await admin.delete(`${motorcyclePath(jose)}/tag`);

  expect(await idsWithTag(admin)).toEqual([]);
});

test('linking a motorcycle’s own tag again is no conflict', async () => {
  expect((await link(admin, jose)).status).toBe(200);
});

test('another motorcycle’s tag is refused, naming its plate', async () => {
  expect(await link(admin, luz)).toMatchObject({
    status: 409,
    body: { code: 'tagTaken', details: { plate: 'KDT40F' } },
  });
});

test('a tag can be moved knowingly', async () => {
  await link(admin, luz, { takesOver: true });

  expect(await idsWithTag(admin)).toEqual([luz.id]);
});

test('of two motorcycles given one tag at once, one is refused', async () => {
  const replies = await Promise.all(
    [jose, luz].map(customer =>
      link(admin, customer, { nfcTagId: '04FFFFFFFFFF01' }),
    ),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a tag goes with a sold motorcycle', async () => {
  await admin.post(`${motorcyclePath(jose)}/transfer`, {
    toCustomerId: luz.id,
  });

  expect(await idsWithTag(admin)).toEqual([luz.id]);
});

test('a tag id that is not hex is refused', async () => {
  expect((await link(admin, luz, { nfcTagId: 'not a tag id' })).status).toBe(
    400,
  );
});
