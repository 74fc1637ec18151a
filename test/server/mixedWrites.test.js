import { brokenInvariants } from '../../bench/mix/invariants';
import { Mix, MOVES } from '../../bench/mix/Mix';
import { cannedAdvisor } from '../../dev/server/cannedAdvisor';
import { systemClock } from '../../server/src/clock';
import { operationsOf } from '../support/routes/table';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ advisorModel: cannedAdvisor, clock: systemClock });

test('the mix holds every write', () => {
  const shapeOf = route => route.toLowerCase().replace(/:\w+|{\w+}|logo/g, '*');
  const mixed = MOVES.map(({ route }) => shapeOf(route));

  const writes = operationsOf(server.app)
    .map(({ name }) => name)
    .filter(name => !/^get |preview$/.test(name));

  expect(writes.filter(name => !mixed.includes(shapeOf(name)))).toEqual([]);
});

describe('a thousand mixed writes through two servers', () => {
  let outcomes;

  beforeAll(async () => {
    const urls = [server.url, (await server.another()).url];
    outcomes = await new Mix(server.db, urls, 1).play(1_000);
  });

  test('get no 5xx', () => {
    expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
  });

  test('break no invariant', async () => {
    expect(await brokenInvariants(server.db)).toEqual([]);
  });
});
