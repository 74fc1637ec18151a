import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, see, server, tap, waitUntilGone } from '../support/app';
import {
  drawSignature,
  LOGO,
  nextSharedPage,
  openBranding,
} from '../support/branding';
import { newAdmin, newCustomer, newOrder } from '../support/builders';

let admin;
let phone;

beforeEach(async () => {
  admin = await newAdmin(server);
  phone = await openApp({ as: admin, phone: fakePhone({ fileToPick: LOGO }) });
});

describe('a receipt', () => {
  async function generateFor(order) {
    await tap('Orders', 'tab');
    await tap(new RegExp(`Order #${order.number}`));
    await tap('Generate receipt');
    await see('Resend receipt');
    return nextSharedPage(phone);
  }

  test('is stored, and can be resent as it was', async () => {
    const page = await generateFor(
      await newOrder(admin, await newCustomer(admin)),
    );
    await tap('Resend receipt');
    expect(await nextSharedPage(phone)).toBe(page);
  });

  test('after the first needs no signal to carry the logo', async () => {
    await openBranding();
    await tap('Gallery');
    await see('Remove logo');
    await tap('Back');
    await generateFor(await newOrder(admin, await newCustomer(admin)));

    await phone.network.setOnline(false);
    await tap('Generate receipt');
    expect(await nextSharedPage(phone)).toContain(LOGO.uri);
  });
});

describe('the logo', () => {
  beforeEach(async () => {
    await openBranding();
    await see('Gallery');
  });

  test('picked offline is uploaded after a restart', async () => {
    await phone.network.setOnline(false);
    await tap('Gallery');
    await see(/1 change/);
    await openApp({ phone });
    await phone.network.setOnline(true);
    expect(await screen.findByLabelText('Logo of Motos La 70')).toHaveProp(
      'source',
      { uri: LOGO.uri },
    );
  });

  test('whose answer was lost is stored once', async () => {
    phone.network.fault = request => request === 'POST /media' && 'loseReply';
    await tap('Gallery');
    await see(/1 change/);
    const { logoKey } = await admin.get('/workshop');
    phone.network.fault = () => undefined;
    await waitUntilGone(/1 change/);
    expect((await admin.get('/workshop')).logoKey).toBe(logoKey);
  });

  test('is refused above 5 MB', async () => {
    phone.fileToPick = { ...LOGO, bytes: 6_000_000 };
    await tap('Gallery');
    expect(await see('The file is larger than 5 MB.')).toBeVisible();
  });

  test("from a blocked camera leads to the phone's settings", async () => {
    phone.cameraPermission = 'blocked';
    await tap('Camera');
    await tap('Open settings');
    expect(phone.opened).toEqual(['app settings']);
  });
});

test('a cleared signature cannot be saved', async () => {
  await openBranding();
  await tap('Sign');
  await drawSignature();
  await tap('Clear');
  expect(screen.getByRole('button', { name: 'Save signature' })).toBeDisabled();
});

test('a signature drawn offline is uploaded when the signal returns', async () => {
  await openBranding();
  await tap('Sign');
  await phone.network.setOnline(false);
  await drawSignature();
  await tap('Save signature');
  await see('Gallery');
  await phone.network.setOnline(true);
  expect(await see('Remove signature')).toBeVisible();
});
