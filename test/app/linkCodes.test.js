import { screen } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newMotorcycle,
  newOwner,
} from '../support/builders';
import { bestMatch, openProfile } from '../support/counter';
import { linkByCode, newLinkCode, newLuz } from '../support/customers';

let admin;
let owner;
let motorcycle;

beforeEach(async () => {
  [admin, owner] = await Promise.all([newAdmin(server), newOwner(server)]);
  motorcycle = await newMotorcycle(owner, { plate: 'KDT40F' });
});

async function enterOwnersCode() {
  await fill('Code', await newLinkCode(owner, motorcycle));
  await tap('Continue');
}

describe('on the registration form', () => {
  beforeEach(async () => {
    await openApp({ as: admin, tab: 'CustomerBook' });
    await see('Register your first customer');
    await tap('Register customer');
    await tap('Has a Guaya code');
  });

  test('a code fills in everything but the consent, and links', async () => {
    await enterOwnersCode();
    await tap(/The customer consents/);
    await tap('Register');
    await see('Customer since');
    expect(await bestMatch(admin, 'kdt40f')).toMatchObject({
      name: 'Camila Torres',
      phone: '+573115550199',
      motorcycles: [{ model: 'FZ 150', currentKm: 10_000, linked: true }],
    });
  });

  test('a code finds the record that has its plate', async () => {
    const { id } = await newCustomer(admin);
    await enterOwnersCode();
    await tap('It is the same person');
    await see('Customer since');
    expect(await bestMatch(admin, 'kdt40f')).toMatchObject({
      id,
      motorcycles: [{ linked: true }],
    });
  });

  test('a buyer’s code takes the motorcycle from its seller', async () => {
    await newCustomer(admin);
    const { id } = await newLuz(admin, { phone: owner.user.phone });
    await enterOwnersCode();
    await see(/will pass from José Andrés/);
    await tap('It is the same person');
    await see('Customer since');
    expect(await bestMatch(admin, 'kdt40f')).toMatchObject({
      id,
      motorcycles: [{ linked: true }],
    });
  });

  test('a wrong code is explained, and stays to be corrected', async () => {
    await fill('Code', '000000');
    await tap('Continue');
    await see(/wrong, used or expired/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');
  });
});

describe('from a customer’s motorcycle, the workshop', () => {
  test('links it with a code', async () => {
    await openProfile(admin, await newCustomer(admin));
    await tap(/Boxer CT 100/);
    await tap(/Link to the owner’s app/);
    await enterOwnersCode();
    await tap('It is the same person');
    expect(await see('Linked to their app')).toBeVisible();
  });

  test('unlinks it', async () => {
    const customer = await newCustomer(admin);
    await linkByCode(admin, customer, owner, motorcycle);
    await openProfile(admin, customer);
    await tap(/Boxer CT 100/);
    await tap('Unlink from the owner’s app');
    await tap('Unlink');
    expect(await see('Link to the owner’s app')).toBeVisible();
  });
});

describe('a code for another plate than the motorcycle’s', () => {
  beforeEach(async () => {
    const motorcycles = [{ plate: 'KOT40F', brand: 'Yamaha', model: 'FZ 150' }];
    await openProfile(admin, await newCustomer(admin, { motorcycles }));
    await tap(/FZ 150/);
    await tap(/Link to the owner’s app/);
    await enterOwnersCode();
    await see(/The plates differ/);
  });

  async function fleetOnceLinked() {
    await see('KDT40F is linked');
    return (await bestMatch(admin, 'kdt40f')).motorcycles;
  }

  test('can correct the plate', async () => {
    await tap('Correct to KDT40F and link');

    expect(await fleetOnceLinked()).toMatchObject([
      { plate: 'KDT40F', linked: true },
    ]);
  });

  test('can add a second motorcycle', async () => {
    await tap('It is another one: link KDT40F');

    expect(await fleetOnceLinked()).toMatchObject([
      { plate: 'KOT40F', linked: false },
      { plate: 'KDT40F', linked: true },
    ]);
  });
});

describe('the owner', () => {
  async function openCode() {
    await openApp({ as: owner });
    await tap(/FZ 150/);
    await tap(/Link to a workshop/);
  }

  test('is shown a code that a workshop can use', async () => {
    await openCode();
    const code = (await see(/^[A-Z\d]{3} [A-Z\d]{3}$/)).props.children;
    const { claim } = await admin.post('/link-codes/redeem', { code });
    expect(claim.motorcycle.plate).toBe('KDT40F');
  });

  test('who tried twice offline gets one code when the signal returns', async () => {
    const { network } = await openApp({ as: owner });
    await tap(/FZ 150/);
    await network.setOnline(false);
    await tap(/Link to a workshop/);
    await tap('Back');
    await tap(/Link to a workshop/);
    await network.setOnline(true);
    await see(/Works once/);
    expect(
      network.requests.filter(request => request.endsWith('/link-code')),
    ).toHaveLength(1);
  });

  describe('who is linked', () => {
    beforeEach(async () => {
      await linkByCode(admin, await newCustomer(admin), owner, motorcycle);
      await openApp({ as: owner });
      await tap(/FZ 150/);
      await see('Motos La 70');
    });

    test('is not offered the link again', () => {
      expect(screen.queryByText('Link to a workshop')).toBeNull();
    });

    test('unlinks a workshop', async () => {
      await tap(/Linked workshops/);
      await tap('Unlink Motos La 70');
      await tap('Unlink');
      expect(await see(/None yet/)).toBeVisible();
    });
  });
});
