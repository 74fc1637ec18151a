import fc from 'fast-check';
import { cannedAdvisor } from '../../dev/server/cannedAdvisor';
import { operationsOf, ROUTE_TABLE } from '../support/routes/table';
import { World } from '../support/routes/World';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ advisorModel: cannedAdvisor });

// Odd invite codes count as guesses, which would lock out the next test's mechanic.
afterEach(() => server.db.run('DELETE FROM attempts'));

const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';

// prettier-ignore
const ODD_TEXTS = [
  '', ' ', '\u0000', 'a\u0000b', "'; --", '%', '\\', '🏍️', 'ñ'.repeat(5_000), 'constructor',
  '-1', '1e400', 'NaN', '9'.repeat(30), '0.0000001', NO_SUCH_ID, 'not-an-id',
  '0000-01-01', '2027-02-30', '2099-12-31', '1900-01-01T00:00:00Z', '+275760-09-13T00:00:00Z',
  cursorOf(2 ** 53 - 1), cursorOf(['\u0000', NO_SUCH_ID]), cursorOf(['0000-01-01T00:00:00Z', NO_SUCH_ID]),
];

// prettier-ignore
const ODD_VALUES = [
  null, undefined, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 1_000_000, 1_000_000_000,
  '\ud800', [], {}, [null], Array(2_000).fill(0), JSON.parse('['.repeat(500) + ']'.repeat(500)),
];

const oddText = fc.oneof(
  { arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 9 },
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(oddText, fc.constantFrom(...ODD_VALUES));

/** Every place in a JSON value, the whole of it included. */
function placesIn(value) {
  const children =
    typeof value === 'object' && value ? Object.entries(value) : [];
  return [
    [],
    ...children.flatMap(([key, child]) =>
      placesIn(child).map(place => [key, ...place]),
    ),
  ];
}

function withValueAt(whole, [key, ...rest], value) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValueAt(whole?.[key], rest, value) });
}

function withOddBodyField(request, { requestBody }) {
  const declared = Object.keys(
    Object.values(requestBody.content)[0].schema.properties ?? {},
  );
  const places = [...placesIn(request.body), ...declared.map(name => [name])];
  return fc
    .tuple(fc.constantFrom(...places), oddValue)
    .map(([place, value]) => ({
      ...request,
      body: withValueAt(request.body, place, value),
    }));
}

function withOddParameter(request, { parameters }) {
  return fc
    .tuple(fc.constantFrom(...parameters), oddText)
    .map(([parameter, text]) => {
      const url = new URL(request.path, server.url);
      if (parameter.in === 'query') {
        url.searchParams.set(parameter.name, text);
      } else {
        url.pathname = url.pathname.replace(
          /[\da-f-]{36}|logo/g,
          encodeURIComponent(text),
        );
      }
      return { ...request, path: url.pathname + url.search };
    });
}

test.each(ROUTE_TABLE)(
  '$method $path answers no odd value with a 5xx',
  async row => {
    const operation = operationsOf(server.app).find(({ rows }) =>
      rows.includes(row),
    );
    const world = new World(server);
    const valid = await row.request(world.id);
    const requests = [
      operation.requestBody && withOddBodyField(valid, operation),
      operation.parameters && withOddParameter(valid, operation),
    ].filter(Boolean);

    await fc.assert(
      fc.asyncProperty(
        requests.length > 0 ? fc.oneof(...requests) : fc.constant(valid),
        async request => {
          const { status } = await world.send(row.admitted[0], request);
          expect(status).toBeLessThan(500);
        },
      ),
      { seed: 11, numRuns: requests.length * 40 || 1, endOnFailure: true },
    );
  },
);

test.each([
  ['cut short', '{"email":'],
  ['nested 100,000 deep', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['that sets a prototype', '{"__proto__":{"role":"admin"}}'],
])('JSON %s gets 400', async (_, payload) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    headers,
    payload,
  });
  expect(reply.statusCode).toBe(400);
});
