import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { on, once } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { createInterface } from 'node:readline';
import {
  createScratchDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { accountFields, newOwner } from '../support/builders';

let env, servers;

async function listening(child) {
  for await (const [line] of on(createInterface(child.stdout), 'line')) {
    if (line.startsWith('{')) {
      return { child, url: JSON.parse(line).msg.split(' ').at(-1) };
    }
  }
}

function startBuild() {
  return listening(spawn(process.execPath, ['server/dist/main.js'], { env }));
}

// Two start at once on an empty database, so both try to migrate it.
beforeAll(async () => {
  execFileSync(process.execPath, ['build.js'], { cwd: 'server' });
  env = {
    DATABASE_URL: await createScratchDatabase(),
    TOKEN_SECRET: 's'.repeat(32),
    PORT: '0',
  };
  servers = await Promise.all([startBuild(), startBuild()]);
});

afterAll(async () => {
  servers.forEach(({ child }) => child.kill('SIGKILL'));
  await dropDatabase(env.DATABASE_URL);
});

test('the built server holds no demo data', async () => {
  const owner = await newOwner(servers[0]);
  expect((await owner.get('/workshops?lat=4.6&lon=-74')).items).toEqual([]);
});

test('a token from one process works on another', async () => {
  const owner = await newOwner(servers[0]);
  expect(await owner.at(servers[1].url).get('/me')).toEqual(owner.user);
});

test('the built operator command resets a password', async () => {
  const { user } = await newOwner(servers[0]);
  const said = execFileSync(
    process.execPath,
    ['server/dist/operate.js', 'reset-password', user.email],
    { env, encoding: 'utf8' },
  );
  expect(said).toMatch(/New password: \w{12}/);
});

test('it stops cleanly on SIGTERM', async () => {
  const { child } = await startBuild();
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('SIGTERM to `npm start` frees the port', async () => {
  const { child, url } = await listening(
    spawn('npm', ['start', '-w', 'server'], {
      env: { ...process.env, ...env },
    }),
  );

  child.kill('SIGTERM');
  await once(child, 'exit');

  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});

describe('on SIGTERM during a request on a kept-alive connection', () => {
  let request, exit;

  beforeEach(async () => {
    const { child, url } = await startBuild();
    request = httpRequest(`${url}/auth/register`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');
    exit = once(child, 'exit');
    child.kill('SIGTERM');
  });

  test('it answers the request, and then exits', async () => {
    request.end(JSON.stringify(accountFields({ role: 'owner' })));
    const [response] = await once(request, 'response');

    expect([response.statusCode, await exit]).toEqual([201, [0, null]]);
  });

  test('it cuts off a body that never comes, and then exits', async () => {
    const [error] = await once(request, 'error');

    expect([error.code, await exit]).toEqual(['ECONNRESET', [0, null]]);
  });
});

test('it refuses to start without its settings, and names them', () => {
  expect(
    spawnSync(process.execPath, ['server/dist/main.js'], {
      env: {},
      encoding: 'utf8',
    }),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /DATABASE_URL: is required; TOKEN_SECRET: is required/,
    ),
  });
});
