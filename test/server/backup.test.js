import { backUp, restoreBackup } from '../support/backups';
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

  await restoreBackup(server, backUp(server));

  expect(await everyRead(world)).toEqual(before);
});
