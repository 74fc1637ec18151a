import { fakePhone } from '../fakes/phone';
import { ONE_PIXEL_PNG } from '../fakes/pictures';
import { openApp, see, server, tap } from '../support/app';
import {
  drawSignature,
  LOGO,
  nextSharedPage,
  openBranding,
} from '../support/branding';
import { newAdmin, newCustomer, newItem, newOrder } from '../support/builders';
import { labor, part } from '../support/orders';

async function setLogoAndSignature() {
  await openBranding();
  await tap('Gallery');
  await see('Remove logo');
  await tap('Sign');
  await drawSignature();
  await tap('Save signature');
  await see('Remove signature');
  await tap('Back');
}

test('check 8: a receipt shows the logo, the signature, the line items and the total', async () => {
  const admin = await newAdmin(server);
  const lines = [labor(40_000), part(await newItem(admin), 2)];
  await newOrder(admin, await newCustomer(admin), { lines });
  const phone = await openApp({
    as: admin,
    phone: fakePhone({ fileToPick: LOGO }),
  });
  await setLogoAndSignature();

  await tap('Orders', 'tab');
  await tap(/Order #1/);
  await tap('Generate receipt');

  const page = await nextSharedPage(phone);
  expect(page).toContain(`alt="Logo" src="${LOGO.uri}"`);
  expect(page).toContain(
    `alt="Signature" src="data:image/png;base64,${ONE_PIXEL_PNG}"`,
  );
  expect(page).toMatch(/Mano de obra.*40\.000.*Aceite 20W50.*64\.000/s);
  expect(page).toMatch(/Total.*104\.000/);
});
