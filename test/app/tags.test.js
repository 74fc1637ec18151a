import { screen, waitFor } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, returnToForeground, see, server, tap } from '../support/app';
import { newAdmin, newCustomer } from '../support/builders';
import { motorcyclePath, newLuz } from '../support/customers';
import { openCustomers, restartOffline, seeProfileOf } from '../support/search';

const JOSES_TAG = '04A2249B5C6180';
const NEW_TAG = '04FFFFFFFFFF01';

let admin, jose, luz;

beforeEach(async () => {
  admin = await newAdmin(server);
  jose = await newCustomer(admin);
  luz = await newLuz(admin, {
    motorcycles: [{ plate: 'HJK21E', brand: 'AKT', model: 'NKD 125' }],
  });
  await admin.put(`${motorcyclePath(jose)}/tag`, { nfcTagId: JOSES_TAG });
});

async function tagOf({ id }) {
  return (await admin.get(`/customers/${id}`)).motorcycles[0].nfcTagId;
}

async function scan(phoneState) {
  const phone = await openCustomers(admin, phoneState);
  await tap('Scan tag');
  return phone;
}

async function openTagOf({ name, motorcycles }, phoneState) {
  await openCustomers(admin, phoneState);
  await tap(new RegExp(name));
  await seeProfileOf({ name });
  await tap(new RegExp(motorcycles[0].model));
  await tap(/NFC tag/);
}

test('a phone without NFC is not offered the scan', async () => {
  await openCustomers(admin, { nfcStatus: 'unsupported' });

  await see('Scan plate');
  expect(screen.queryByText('Scan tag')).toBeNull();
});

test('with NFC switched off, the app says so and offers the settings', async () => {
  const phone = await scan({ nfcStatus: 'off' });
  await see('NFC is switched off');
  await tap('Open settings');

  expect(phone.opened).toEqual(['NFC settings']);
});

test('the scan carries on once NFC is switched on', async () => {
  const phone = await scan({ nfcStatus: 'off', tagId: JOSES_TAG });
  await see('NFC is switched off');

  phone.nfcStatus = 'ready';
  await returnToForeground();

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('a scan that read nothing can be tried again', async () => {
  const phone = await scan({ tagId: null });
  await see(/No tag was read/);

  phone.tagId = JOSES_TAG;
  await tap('Scan again');

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('going back lets go of the reader', async () => {
  const { device } = await openCustomers(admin);
  device.nfc.readTagId = () => new Promise(() => {});
  device.nfc.cancel = jest.fn();
  await tap('Scan tag');
  await see('Hold the phone to the tag');

  await tap('Back');

  await waitFor(() => expect(device.nfc.cancel).toHaveBeenCalled());
});

test('a tag is found offline, after a restart', async () => {
  await restartOffline(await openCustomers(admin, { tagId: JOSES_TAG }));
  await tap('Scan tag');

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('until the phone has its copy, a scan asks the server', async () => {
  const phone = fakePhone({ tagId: JOSES_TAG });
  phone.network.fault = request =>
    request === 'GET /customers/changes' && 'timeOut';
  await openApp({ as: admin, phone });
  await tap('Scan tag');

  expect(await seeProfileOf(jose)).toBeVisible();
});

test('an unknown tag can be linked on the spot', async () => {
  await scan({ tagId: NEW_TAG });
  await tap('Assign it to a motorcycle');
  await tap(/Luz Peña/);
  await tap('Assign to HJK21E');

  await seeProfileOf(luz);
  expect(await tagOf(luz)).toBe(NEW_TAG);
});

test('a motorcycle’s tag is replaced from its screen', async () => {
  await openTagOf(jose, { tagId: NEW_TAG });
  await tap('Replace tag');

  await see(NEW_TAG);
  expect(await tagOf(jose)).toBe(NEW_TAG);
});

describe('another motorcycle’s tag, after a question,', () => {
  beforeEach(async () => {
    await openTagOf(luz, { tagId: JOSES_TAG });
    await tap('Assign tag');
    await see('This tag is already assigned to KDT40F.');
    await tap('Move it to this motorcycle');
    await see('Tag assigned to HJK21E');
  });

  test('moves to this one', async () => {
    expect(await tagOf(luz)).toBe(JOSES_TAG);
  });

  test('leaves the other', async () => {
    expect(await tagOf(jose)).toBeNull();
  });
});

test('a tag is unlinked after a question', async () => {
  await openTagOf(jose);
  await tap('Remove tag');
  await tap('Remove');

  await see('No tag');
  expect(await tagOf(jose)).toBeNull();
});
