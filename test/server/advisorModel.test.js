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

function completion(content, finishReason = 'stop') {
  return JSON.stringify({
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        message: { role: 'assistant', content, refusal: null },
        logprobs: null,
        finish_reason: finishReason,
      },
    ],
  });
}

/** Answers as a model does to a field of the request that it does not take. */
function refuseField(param) {
  const error = {
    message: `Unsupported parameter: '${param}', in a request that says "No prende".`,
    type: 'invalid_request_error',
    param,
    code: 'unsupported_parameter',
  };
  return response =>
    param in received.body
      ? response.writeHead(400).end(JSON.stringify({ error }))
      : response.end(completion('Revisa la bujía.'));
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

  test.each([
    ['max_completion_tokens', 'max_tokens'],
    ['max_tokens', 'max_completion_tokens'],
  ])('is limited by %s where %s is refused', async (taken, refused) => {
    respond = refuseField(refused);
    await ask();
    expect(received.body).toHaveProperty(taken, 2_000);
  });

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

  test.each([
    '<think>\nSuena a batería.\n</think>\n\nRevisa la bujía.',
    'Suena a batería.</think>Revisa la bujía.',
    'Revisa la bujía.<think>O la batería',
  ])('leaves out the thoughts in %j', async content => {
    respond = response => response.end(completion(content));
    expect(await ask()).toBe('Revisa la bujía.');
  });
});

describe('the call fails', () => {
  test.each([401, 429, 500])('on a %i, naming it', async status => {
    respond = response => response.writeHead(status).end('{"error":{}}');
    await expect(ask()).rejects.toThrow(`answered ${status}`);
  });

  test('on a refusal, with its cause and without the words that it quotes', async () => {
    respond = refuseField('messages');
    await expect(ask()).rejects.toThrow(
      /400: {"type":"invalid_request_error","code":"unsupported_parameter","param":"messages"}$/,
    );
  });

  test.each(['length', 'content_filter'])(
    'on an answer cut short by %s',
    async reason => {
      const cut = completion('Puedes seguir rodando siempre que no', reason);
      respond = response => response.end(cut);
      await expect(ask()).rejects.toThrow(`cut short: ${reason}`);
    },
  );

  test('on an answer of over 4,000 characters', async () => {
    respond = response => response.end(completion('a'.repeat(4_001)));
    await expect(ask()).rejects.toThrow('over 4000 characters');
  });

  test.each([
    ['thoughts alone', completion('<think>Suena a batería')],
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
