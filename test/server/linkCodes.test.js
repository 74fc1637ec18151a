import { DAY, later, MINUTE } from '../../server/src/clock';
import {
  newAdmin,
  newCustomer,
  newMotorcycle,
  newOwner,
} from '../support/builders';
import {
  linkByCode,
  motorcyclePath,
  motorcycleRefOf,
  newLinkCode,
  newLuz,
} from '../support/customers';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let admin;
let owner;
let motorcycle;
let code;

beforeEach(async () => {
  [admin, owner] = await Promise.all([newAdmin(server), newOwner(server)]);
  motorcycle = await newMotorcycle(owner, { plate: 'KDT40F' });
  code = await newLinkCode(owner, motorcycle);
});

const redeem = (typed = code, staff = admin) =>
  staff.try('POST', '/link-codes/redeem', { code: typed });
const newClaim = async () => (await redeem()).body.claim;
const link = (customer, claim, staff = admin) =>
  staff.try('POST', `${motorcyclePath(customer)}/link`, { claimId: claim.id });

async function linkedWorkshops() {
  const { items } = await owner.get(`/motorcycles/${motorcycle.id}/workshops`);
  return items.map(({ name }) => name);
}

async function guessTenTimes() {
  for (let guess = 0; guess < 10; guess++) {
    await redeem('000000');
  }
}

describe('a link code', () => {
  test('gives the owner’s details, however it is spaced or cased', async () => {
    const typed = `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
    expect((await redeem(typed)).body.claim).toMatchObject({
      owner: { name: 'Camila Torres', phone: '+573115550199' },
      motorcycle: { plate: 'KDT40F', year: 2022, currentKm: 10_000 },
    });
  });

  test('finds the customers who have that plate or phone', async () => {
    await newCustomer(admin, { name: 'By plate' });
    await newLuz(admin, { name: 'By phone', phone: owner.user.phone });
    await newLuz(admin);
    const { candidates } = (await redeem()).body;
    expect(candidates.map(({ name }) => name)).toEqual([
      'By phone',
      'By plate',
    ]);
  });

  test('finds a customer by a phone that is not their first', async () => {
    const { id } = await newLuz(admin, { otherPhones: [owner.user.phone] });

    expect((await redeem()).body.candidates).toMatchObject([{ id }]);
  });

  test('works once, even for two workshops at the same moment', async () => {
    const rival = await newAdmin(server);
    const replies = await Promise.all([redeem(), redeem(code, rival)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('works until its tenth minute', async () => {
    server.now = later(server.now, 10 * MINUTE - 1);
    expect((await redeem()).status).toBe(200);
  });

  test('expires after ten minutes', async () => {
    server.now = later(server.now, 10 * MINUTE);
    expect((await redeem()).body.code).toBe('linkCodeWrong');
  });

  test('ends when the owner makes another', async () => {
    await newLinkCode(owner, motorcycle);
    expect((await redeem()).body.code).toBe('linkCodeWrong');
  });

  test('cannot be made for someone else’s motorcycle', async () => {
    const other = await newOwner(server);
    const path = `/motorcycles/${motorcycle.id}/link-code`;
    expect((await other.try('POST', path)).status).toBe(404);
  });
});

describe('ten wrong guesses', () => {
  beforeEach(guessTenTimes);

  test('stop even the right code, on every server', async () => {
    const elsewhere = admin.at((await server.another()).url);
    expect((await redeem(code, elsewhere)).status).toBe(429);
  });

  test('do not stop another workshop', async () => {
    expect((await redeem(code, await newAdmin(server))).status).toBe(200);
  });

  test('are forgotten after fifteen minutes', async () => {
    server.now = later(server.now, 15 * MINUTE);
    const fresh = await newLinkCode(owner, motorcycle);
    expect((await redeem(fresh)).status).toBe(200);
  });
});

describe('a redeemed code', () => {
  test('links the motorcycle that is registered with it', async () => {
    const claim = await newClaim();
    await newCustomer(admin, {
      motorcycles: [{ ...claim.motorcycle, claimId: claim.id }],
    });
    expect(await linkedWorkshops()).toEqual(['Motos La 70']);
  });

  test('links a motorcycle that is in the book already', async () => {
    const reply = await link(await newCustomer(admin), await newClaim());
    expect(reply.body.linked).toBe(true);
  });

  test('fills in the phone, brand and line that a record lacks', async () => {
    const luz = await newLuz(admin, {
      phone: null,
      motorcycles: [{ plate: 'KDT40F' }],
    });

    await link(luz, await newClaim());

    expect(await admin.get(`/customers/${luz.id}`)).toMatchObject({
      phone: owner.user.phone,
      motorcycles: [{ brand: 'Yamaha', model: 'FZ 150' }],
    });
  });

  test('links no other plate', async () => {
    const customer = await newCustomer(admin, {
      motorcycles: [{ plate: 'ABC12D', brand: 'AKT', model: 'NKD 125' }],
    });
    const reply = await link(customer, await newClaim());
    expect(reply.body.code).toBe('linkPlateDiffers');
  });

  describe('asked to correct a mistyped plate', () => {
    async function correct() {
      const luz = await newLuz(admin, { motorcycles: [{ plate: 'KOT40F' }] });
      const { id: claimId } = await newClaim();
      return admin.try('POST', `${motorcyclePath(luz)}/link`, {
        claimId,
        correctsPlate: true,
      });
    }

    test('corrects and links it', async () => {
      expect((await correct()).body).toMatchObject({
        plate: 'KDT40F',
        linked: true,
      });
    });

    test('is refused when someone has the right one', async () => {
      await newCustomer(admin);

      expect((await correct()).body.code).toBe('plateInBook');
    });
  });

  test('of a buyer keeps the higher mileage', async () => {
    const seller = await newCustomer(admin, {
      motorcycles: [{ plate: 'KDT40F', currentKm: 30_000 }],
    });
    const claim = await newClaim();

    const buyer = await newLuz(admin, {
      motorcycles: [
        {
          ...claim.motorcycle,
          claimId: claim.id,
          takesOver: motorcycleRefOf(seller),
        },
      ],
    });

    expect(buyer.motorcycles[0].currentKm).toBe(30_000);
  });

  test('is of no use to another workshop', async () => {
    const rival = await newAdmin(server);
    const reply = await link(await newCustomer(rival), await newClaim(), rival);
    expect(reply.status).toBe(404);
  });

  test('lapses after a day', async () => {
    const claim = await newClaim();
    server.now = later(server.now, DAY);
    const reply = await link(await newCustomer(admin), claim);
    expect(reply.body.code).toBe('linkLapsed');
  });
});

test('the same plate, name and phone make no link without a code', async () => {
  await newCustomer(admin, { name: owner.user.name, phone: owner.user.phone });
  expect(await linkedWorkshops()).toEqual([]);
});

describe('a link', () => {
  let customer;

  beforeEach(async () => {
    customer = await newCustomer(admin);
    await linkByCode(admin, customer, owner, motorcycle);
  });

  const unlinkAsOwner = () =>
    owner.delete(
      `/motorcycles/${motorcycle.id}/workshops/${admin.workshop.id}`,
    );

  test('is ended by the owner', async () => {
    await unlinkAsOwner();
    const { motorcycles } = await admin.get(`/customers/${customer.id}`);
    expect(motorcycles[0].linked).toBe(false);
  });

  test('that the owner ended is not restored by a code kept back', async () => {
    code = await newLinkCode(owner, motorcycle);
    const keptBack = await newClaim();
    await unlinkAsOwner();
    expect((await link(customer, keptBack)).body.code).toBe('linkLapsed');
  });

  test('is ended by the workshop', async () => {
    await admin.delete(`${motorcyclePath(customer)}/link`);
    expect(await linkedWorkshops()).toEqual([]);
  });

  test('is ended by a transfer', async () => {
    await admin.post(`${motorcyclePath(customer)}/transfer`, {
      toCustomerId: (await newLuz(admin)).id,
    });
    expect(await linkedWorkshops()).toEqual([]);
  });

  test('is ended by a change of plate', async () => {
    await admin.put(motorcyclePath(customer), {
      ...customer.motorcycles[0],
      plate: 'ABC12D',
    });
    expect(await linkedWorkshops()).toEqual([]);
  });

  test('outlasts an edit that keeps the plate', async () => {
    await admin.put(motorcyclePath(customer), {
      ...customer.motorcycles[0],
      color: 'Rojo',
    });
    expect(await linkedWorkshops()).toEqual(['Motos La 70']);
  });

  test('is ended by erasing the customer', async () => {
    await admin.delete(`/customers/${customer.id}`);
    expect(await linkedWorkshops()).toEqual([]);
  });
});
