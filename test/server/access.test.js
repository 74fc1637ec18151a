import { cannedAdvisor } from '../../dev/server/cannedAdvisor';
import { newAdmin, newCustomer } from '../support/builders';
import { motorcycleRefOf } from '../support/customers';
import { EVERYONE } from '../support/routes/actors';
import { operationsOf, ROUTE_TABLE } from '../support/routes/table';
import { SECRETS } from '../support/routes/values';
import { World } from '../support/routes/World';
import { setUpServer } from '../support/testServer';

import * as the from '../support/routes/records';

const server = setUpServer({ advisorModel: cannedAdvisor });
/** Reads and refused writes change nothing, so they share these. */
const ours = new World(server);
const theirs = new World(server);

beforeAll(() => ours.makeEverything());

function outcomeOf({ status, body }) {
  if (status < 300) {
    return 'admitted';
  }
  return [401, 403, 404].includes(status) ? 'refused' : body;
}

test('every route is in the table', () => {
  const missing = operationsOf(server.app).filter(
    ({ rows }) => rows.length === 0,
  );
  expect(missing.map(({ name }) => name)).toEqual([]);
});

test.each(ROUTE_TABLE)('$method $path admits only those listed', async row => {
  const outcomes = {};
  const expected = {};
  for (const name of EVERYONE) {
    const isAdmitted = row.admitted.includes(name);
    const world = isAdmitted && row.method !== 'GET' ? new World(server) : ours;
    outcomes[name] = outcomeOf(
      await world.send(name, await row.request(world.id)),
    );
    expected[name] = isAdmitted ? 'admitted' : 'refused';
  }
  expect(outcomes).toEqual(expected);
});

describe("someone else's id", () => {
  // Anyone may name a listed workshop, and whoever holds a code or a token may use it.
  const FOR_ANYONE = [
    the.workshop,
    the.invite,
    the.linkCode,
    the.refreshToken,
    the.loginEmail,
    the.formerEmail,
    the.newEmail,
  ];

  async function privateRecordsIn(row) {
    const named = [];
    await row.request(make => named.push(make));
    return named.filter(make => !FOR_ANYONE.includes(make));
  }

  test.each(ROUTE_TABLE.filter(({ method }) => method !== 'GET'))(
    'is refused wherever $method $path takes one',
    async row => {
      const admitted = [];
      for (const swapped of await privateRecordsIn(row)) {
        const world = new World(server);
        const request = await row.request(make =>
          (make === swapped ? theirs : world).id(make),
        );
        if (
          outcomeOf(await world.send(row.admitted[0], request)) !== 'refused'
        ) {
          admitted.push(swapped.name);
        }
      }

      expect(admitted).toEqual([]);
    },
  );
});

test("naming another workshop's motorcycle as taken over does not move it", async () => {
  const admin = await theirs.actor('admin');
  const customer = await theirs.get(the.customer);
  const { plate, brand, model } = customer.motorcycles[0];
  await newCustomer(await newAdmin(server), {
    motorcycles: [
      { plate, brand, model, takesOver: motorcycleRefOf(customer) },
    ],
  });
  expect(
    (await admin.get(`/customers/${customer.id}`)).motorcycles,
  ).toHaveLength(1);
});

describe('no read shows', () => {
  async function secretsSeenBy(name) {
    let everything = '';
    for (const row of ROUTE_TABLE.filter(({ method }) => method === 'GET')) {
      everything += JSON.stringify(
        await ours.send(name, await row.request(ours.id)),
      );
    }
    return Object.keys(SECRETS).filter(whose =>
      everything.includes(SECRETS[whose]),
    );
  }

  test.each(['stranger', 'otherOwner', 'otherAdmin', 'deactivated'])(
    '%s anything private',
    async name => {
      expect(await secretsSeenBy(name)).toEqual([]);
    },
  );

  test("an owner the workshop's records", async () => {
    expect(await secretsSeenBy('owner')).toEqual(['owner', 'both']);
  });

  test("a workshop the owner's history or chats", async () => {
    expect(await secretsSeenBy('admin')).toEqual(['workshop', 'both']);
  });
});
