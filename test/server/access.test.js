import { cannedAdvisor } from '../../dev/server/cannedAdvisor';
import { newAdmin, newCustomer } from '../support/builders';
import { placeOf } from '../support/customers';
import { EVERYONE, RECIPES, SECRETS } from '../support/routes/records';
import { operationsOf, ROUTE_TABLE } from '../support/routes/table';
import { placeholdersIn, World } from '../support/routes/World';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ advisorModel: cannedAdvisor });
/** Reads and refused writes change nothing, so they share these. */
const ours = new World(server);
const theirs = new World(server);

beforeAll(() => ours.getAll(Object.keys(RECIPES)));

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
    outcomes[name] = outcomeOf(await world.send(name, await world.fillIn(row)));
    expected[name] = isAdmitted ? 'admitted' : 'refused';
  }
  expect(outcomes).toEqual(expected);
});

describe("someone else's id", () => {
  // Anyone may name a listed workshop, and whoever holds a code or a token may use it.
  const FOR_ANYONE = [
    'workshop',
    'invite',
    'linkCode',
    'refreshToken',
    'loginEmail',
    'newEmail',
  ];
  const swaps = ROUTE_TABLE.filter(({ method }) => method !== 'GET').flatMap(
    row =>
      placeholdersIn(row)
        .filter(name => !FOR_ANYONE.includes(name))
        .map(name => ({ ...row, name })),
  );

  test.each(swaps)('is refused as the $name of $method $path', async row => {
    const world = new World(server);
    const request = await world.fillIn(row, {
      [row.name]: await theirs.get(row.name),
    });
    expect(outcomeOf(await world.send(row.admitted[0], request))).toBe(
      'refused',
    );
  });
});

test("naming another workshop's motorcycle as taken over does not move it", async () => {
  const [admin, customer] = await theirs.getAll(['admin', 'customer']);
  const { plate, brand, model } = customer.motorcycles[0];
  await newCustomer(await newAdmin(server), {
    motorcycles: [{ plate, brand, model, takesOver: placeOf(customer) }],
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
        await ours.send(name, await ours.fillIn(row)),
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
