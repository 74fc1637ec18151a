import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { devSettings } from '../../dev/server/settings';
import { configuredModel } from '../../server/src/advisor/chatCompletions';
import { ModelTimeout } from '../../server/src/advisor/model';

const MESSAGES = [{ role: 'user', content: 'No prende' }];
const SHORT_WAIT_MS = 200;
let received;
let respond;

const modelServer = createServer(async (request, response) => {
  const { url, headers } = request;
  received = { url, headers, body: await json(request) };
  respond(response);
});

function completion(content) {
  return JSON.stringify({
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content } }],
  });
}

function ask({ path = '/v1', key, timeoutMs } = {}) {
  const settings = devSettings({
    ADVISOR_URL: `http://127.0.0.1:${modelServer.address().port}${path}`,
    ADVISOR_MODEL: 'llama3.2',
    ADVISOR_KEY: key,
  });
  return configuredModel(settings, timeoutMs).answer(MESSAGES);
}

beforeAll(() => once(modelServer.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  respond = response => response.end(completion('\nRevisa la bujía. '));
});
afterAll(() => {
  modelServer.close();
  modelServer.closeAllConnections();
});

test('there is no model without ADVISOR_URL', () => {
  expect(configuredModel(devSettings({}))).toBeNull();
});

describe('the request', () => {
  test('names the model and carries the messages', async () => {
    await ask();
    expect(received.body).toMatchObject({
      model: 'llama3.2',
      messages: MESSAGES,
    });
  });

  test.each(['/v1', '/v1/', '/v1/chat/completions'])(
    'reaches the endpoint from an address that ends in %s',
    async path => {
      await ask({ path });
      expect(received.url).toBe('/v1/chat/completions');
    },
  );

  test('carries the key as a bearer token', async () => {
    await ask({ key: 'a-key' });
    expect(received.headers.authorization).toBe('Bearer a-key');
  });

  test('carries no token when there is no key', async () => {
    await ask();
    expect(received.headers.authorization).toBeUndefined();
  });
});

describe('the answer', () => {
  test('is the first choice, trimmed', async () => {
    expect(await ask()).toBe('Revisa la bujía.');
  });

  test('loses a NUL, which cannot be stored', async () => {
    respond = response => response.end(completion('Bu\0jía'));
    expect(await ask()).toBe('Bujía');
  });

  test('is cut at 4,000 characters', async () => {
    respond = response => response.end(completion('a'.repeat(5_000)));
    expect(await ask()).toHaveLength(4_000);
  });
});

describe('the call fails', () => {
  test.each([401, 429, 500])('on a %i, naming it', async status => {
    respond = response => response.writeHead(status).end('{"error":{}}');
    await expect(ask()).rejects.toThrow(`answered ${status}`);
  });

  test.each([
    ['a blank answer', completion(' \n')],
    ['a null answer', completion(null)],
    ['no choices', '{"choices":[]}'],
    ['an empty body', ''],
    ['a web page', '<html></html>'],
  ])('on %s', async (_, body) => {
    respond = response => response.end(body);
    await expect(ask()).rejects.toThrow('holds no answer');
  });

  test('when the connection drops', async () => {
    respond = response => response.destroy();
    await expect(ask()).rejects.toThrow('fetch failed');
  });
});

describe('the call times out', () => {
  test.each([
    ['never answers', () => {}],
    ['stalls halfway', response => response.write('{"choices":')],
  ])('when the server %s', async (_, stall) => {
    respond = stall;
    await expect(ask({ timeoutMs: SHORT_WAIT_MS })).rejects.toThrow(
      ModelTimeout,
    );
  });
});
