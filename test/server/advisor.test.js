import { randomUUID } from 'node:crypto';
import { ModelTimeout } from '../../server/src/advisor/model';
import { DAY, later, MINUTE } from '../../server/src/clock';
import { newMotorcycle, newOwner } from '../support/builders';
import { setUpServer } from '../support/testServer';

const model = { answer: jest.fn() };
const parts = { advisorModel: model, logStream: undefined };
const server = setUpServer(parts);
let owner;

beforeEach(async () => {
  model.answer.mockReset().mockResolvedValue('Tensa la cadena.');
  owner = await newOwner(server);
});

const ask = (fields, asker = owner) =>
  asker.try('POST', '/advisor', { message: 'Suena la cadena', ...fields });
const askTimes = (count, asker) =>
  Promise.all(Array.from({ length: count }, () => ask({}, asker)));
const chat = () => owner.get('/advisor');
const lastPrompt = () => model.answer.mock.lastCall[0];

/** Sends a question that the model sits on until `finish` is called. */
async function askSlowly(fields) {
  let reply;
  const answer = await new Promise(heard => {
    model.answer.mockImplementationOnce(() => new Promise(heard));
    reply = ask(fields);
  });
  return function finish() {
    answer('Por fin.');
    return reply;
  };
}

describe('the chat', () => {
  test("answers with the model's text", async () => {
    expect((await ask()).body).toMatchObject({
      role: 'assistant',
      text: 'Tensa la cadena.',
    });
  });

  test('keeps each answer next to its question', async () => {
    const finish = await askSlowly({ message: 'Primera' });
    await ask({ message: 'Segunda' });
    await finish();
    expect((await chat()).messages.map(({ text }) => text)).toEqual([
      'Primera',
      'Por fin.',
      'Segunda',
      'Tensa la cadena.',
    ]);
  });

  test('says when there is more than its latest 50 exchanges', async () => {
    await askTimes(30);
    server.now = later(server.now, DAY);
    await askTimes(21);
    expect((await chat()).hasEarlier).toBe(true);
  });

  test("holds nothing of another owner's", async () => {
    await ask({}, await newOwner(server));
    expect((await chat()).messages).toEqual([]);
  });

  test('gives the first answer to a question sent again', async () => {
    const id = randomUUID();
    const first = await ask({ id });
    expect(await ask({ id })).toEqual(first);
  });

  test("gives no answer for the id of another owner's question", async () => {
    const id = randomUUID();
    await ask({ id }, await newOwner(server));
    expect((await ask({ id })).status).toBe(409);
  });

  test('turns away a question that is still being answered', async () => {
    const id = randomUUID();
    const finish = await askSlowly({ id });
    expect((await ask({ id })).body.code).toBe('advisorStillAnswering');
    await finish();
  });
});

describe('the exchanges', () => {
  const questionsAt = async (query, reader = owner) =>
    (await reader.get(`/advisor/exchanges?${query}`)).items.map(
      ({ question }) => question,
    );

  beforeEach(async () => {
    for (const message of ['Primera', 'Segunda', 'Tercera']) {
      await ask({ message });
    }
  });

  test('before a message come newest first', async () => {
    const newest = (await chat()).messages.at(-1);
    expect(await questionsAt(`before=${newest.id}`)).toEqual([
      'Segunda',
      'Primera',
    ]);
  });

  test('go on to a next page', async () => {
    const { nextCursor } = await owner.get('/advisor/exchanges?limit=2');
    expect(await questionsAt(`cursor=${nextCursor}`)).toEqual(['Primera']);
  });

  test("hold nothing of another owner's", async () => {
    expect(await questionsAt('', await newOwner(server))).toEqual([]);
  });
});

describe('the model', () => {
  test('is told to keep to motorcycles and to advise stopping for grave faults', async () => {
    await ask();
    expect(lastPrompt()[0].content).toMatch(
      /Keep to motorcycles.*brakes, steering, tyres or fuel.*stop riding/s,
    );
  });

  test("is given the motorcycle's model, km and history", async () => {
    const { id } = await newMotorcycle(owner);
    await owner.post(`/motorcycles/${id}/records`, {
      date: '2026-11-20',
      km: 8_000,
      type: 'brakes',
      notes: 'Pastillas nuevas',
    });
    await ask({ motorcycleId: id });
    expect(lastPrompt()[0].content).toMatch(
      /Yamaha FZ 150.*10000 km.*Pastillas nuevas/s,
    );
  });

  test("is not given the plate or the owner's name", async () => {
    await ask({ motorcycleId: (await newMotorcycle(owner)).id });
    expect(JSON.stringify(lastPrompt())).not.toMatch(/HJK21E|Camila/);
  });

  test('is reminded of what was said about that motorcycle only', async () => {
    const { id } = await newMotorcycle(owner);
    await ask({ motorcycleId: id, message: 'Primera' });
    await ask({ message: 'Otro tema' });
    await ask({ motorcycleId: id, message: 'Segunda' });
    expect(lastPrompt().slice(1)).toEqual([
      { role: 'user', content: 'Primera' },
      { role: 'assistant', content: 'Tensa la cadena.' },
      { role: 'user', content: 'Segunda' },
    ]);
  });

  test("is not asked about another owner's motorcycle", async () => {
    const { id } = await newMotorcycle(await newOwner(server));
    expect((await ask({ motorcycleId: id })).status).toBe(404);
    expect(model.answer).not.toHaveBeenCalled();
  });

  test.each([
    ['times out', new ModelTimeout(), 504, 'advisorTimedOut'],
    ['fails', new Error(), 502, 'advisorFailed'],
  ])('that %s is reported', async (_, error, status, code) => {
    model.answer.mockRejectedValue(error);
    expect(await ask()).toMatchObject({ status, body: { code } });
  });
});

describe('the daily limit', () => {
  test('refuses the 31st message', async () => {
    await askTimes(30);
    expect(await ask()).toMatchObject({
      status: 429,
      body: { code: 'advisorLimitReached' },
    });
  });

  test('lets exactly 30 through of 50 sent at once to two servers', async () => {
    const { url } = await server.another(parts);
    const replies = await Promise.all([
      askTimes(25),
      askTimes(25, owner.at(url)),
    ]);
    const statuses = replies.flat().map(({ status }) => status);
    expect(statuses.sort()).toEqual([
      ...Array(30).fill(200),
      ...Array(20).fill(429),
    ]);
    expect(model.answer).toHaveBeenCalledTimes(30);
  });

  test("is each owner's own", async () => {
    await askTimes(30, await newOwner(server));
    expect((await ask()).status).toBe(200);
  });

  test.each([
    ['2027-02-02T23:59:00-05:00', 29],
    ['2027-02-03T00:00:00-05:00', 30],
  ])("follows Bogotá's day: at %s, %i are left", async (instant, left) => {
    await ask();
    server.now = new Date(instant);
    expect((await chat()).leftToday).toBe(left);
  });

  test('does not count a failed call', async () => {
    model.answer.mockRejectedValue(new Error());
    await ask();
    expect(await chat()).toMatchObject({ leftToday: 30, messages: [] });
  });

  test('gives back a message whose answer never came', async () => {
    const finish = await askSlowly();
    server.now = later(server.now, MINUTE);
    expect((await chat()).leftToday).toBe(30);
    await finish();
  });
});

describe('a server without a model', () => {
  let url;

  beforeAll(async () => {
    ({ url } = await server.another({ ...parts, advisorModel: null }));
  });

  test('says so with the chat', async () => {
    expect((await owner.at(url).get('/advisor')).configured).toBe(false);
  });

  test('refuses a question', async () => {
    const { body } = await ask({}, owner.at(url));
    expect(body.code).toBe('advisorNotConfigured');
  });
});
