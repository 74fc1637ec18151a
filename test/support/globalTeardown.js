import { dropDatabase } from '../../dev/server/databases';

export default async function globalTeardown() {
  const { databases, server } = globalThis.testRun;
  await server.kill();
  await Promise.all(databases.map(dropDatabase));
}
