import { waitFor } from '@testing-library/react-native';
import { fill, see, tap } from '../support/app';
import { newAdmin } from '../support/builders';
import { bestMatch, openProfile } from '../support/counter';
import { newLuz } from '../support/customers';
import { server } from '../support/runtime';

let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

async function openLuz(fields) {
  return openProfile(admin, await newLuz(admin, fields));
}

describe('with a landline and a mobile', () => {
  let phone;

  beforeEach(async () => {
    phone = await openLuz({
      phone: '604 444 1234',
      otherPhones: ['311 555 0143'],
    });
  });

  test('WhatsApp takes the mobile', async () => {
    await tap('WhatsApp');

    expect(phone.opened).toEqual(['https://wa.me/573115550143']);
  });

  test('a call asks which', async () => {
    await tap('Call');
    await tap('604 444 1234');

    expect(phone.opened).toEqual(['tel:+576044441234']);
  });
});

test('with only a landline, WhatsApp asks for a mobile and opens it', async () => {
  const phone = await openLuz({ phone: '604 444 1234' });

  await tap('WhatsApp');
  await fill('Mobile', '311 555 0143');
  await tap('Save and open WhatsApp');

  await waitFor(() =>
    expect(phone.opened).toEqual(['https://wa.me/573115550143']),
  );
});

describe('with only a plate', () => {
  beforeEach(() =>
    openLuz({ phone: null, motorcycles: [{ plate: 'QWE45G' }] }),
  );

  test('the record says what is missing', async () => {
    expect(
      await see('Still missing: phone, brand and model of QWE45G.'),
    ).toBeVisible();
  });

  test('a phone is added on the spot', async () => {
    await tap('Add a phone');
    await fill('Phone', '3115550143');
    await tap('Save');
    await see('Call');

    expect((await bestMatch(admin, 'luz')).phone).toBe('+573115550143');
  });
});
