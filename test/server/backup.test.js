import { execFileSync } from 'node:child_process';
import { cannedAdvisor } from '../../dev/server/cannedAdvisor';
import { ROUTE_TABLE } from '../support/routes/table';
import { World } from '../support/routes/World';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ advisorModel: cannedAdvisor });

async function everyRead(world) {
  const answers = [];
  for (const row of ROUTE_TABLE.filter(({ method }) => method === 'GET')) {
    answers.push(
      await world.send(row.admitted[0], await row.request(world.id)),
    );
  }
  return answers;
}

test('the documented dump and restore bring back every answer, media included', async () => {
  const world = new World(server);
  await world.makeEverything();
  const before = await everyRead(world);

  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  await server.db.run('DROP SCHEMA public CASCADE');
  await server.db.run('CREATE SCHEMA public');
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', '--dbname', server.databaseUrl],
    { input: dump },
  );

  expect(await everyRead(world)).toEqual(before);
});
