import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import {
  createScratchDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { newOwner } from '../support/builders';

let env, servers;

async function startBuild() {
  const child = spawn(process.execPath, ['server/dist/main.js'], { env });
  const [line] = await once(createInterface(child.stdout), 'line');
  return { child, url: JSON.parse(line).msg.split(' ').at(-1) };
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
