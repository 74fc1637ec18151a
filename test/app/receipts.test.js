import { screen, waitFor } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, see, server, tap, waitUntilGone } from '../support/app';
import {
  drawSignature,
  LOGO,
  nextSharedPage,
  openBranding,
} from '../support/branding';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { labor, moveTo, tryToEdit } from '../support/orders';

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

  test('that is resent after the delivery is the final one', async () => {
    const order = await newOrder(admin, await newCustomer(admin));
    await generateFor(order);
    await moveTo(admin, order, 'delivered');
    await tap('Resend receipt');
    expect(await nextSharedPage(phone)).toContain('Service receipt');
  });

  test('shows what a colleague did while the order was on screen', async () => {
    phone.network.fault = request => request === 'GET /activity' && 'hang';
    const order = await newOrder(admin, await newCustomer(admin));
    await openApp({ phone, tab: 'Orders' });
    await tap(/Order #1/);
    await see('Complaint');
    await tryToEdit(admin, order, { lines: [labor(89_000)] });
    await moveTo(admin, order, 'delivered');
    await tap('Generate receipt');
    expect(await nextSharedPage(phone)).toMatch(/Service receipt.*89\.000/s);
  });

  describe("that is a phone's first, made offline,", () => {
    beforeEach(async () => {
      await newOrder(admin, await newCustomer(admin));
      await openBranding();
      await tap('Gallery');
      await waitFor(() => expect(phone.stored.has('user/logo')).toBe(true));
      await tap('Back');
      await tap('Orders', 'tab');
      await tap(/Order #1/);
      await phone.network.setOnline(false);
      await tap('Generate receipt');
    });

    test('carries the logo', async () => {
      expect(await nextSharedPage(phone)).toContain(LOGO.uri);
    });

    test('waits in the tray', async () => {
      expect(await see(/1 change/)).toBeVisible();
    });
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
