import { WORKSHOP, newAdminWithoutWorkshop } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

test('two first saves at once make one workshop', async () => {
  const admin = await newAdminWithoutWorkshop(server);

  const [one, other] = await Promise.all([
    admin.put('/workshop', WORKSHOP),
    admin.put('/workshop', WORKSHOP),
  ]);

  expect(one.id).toBe(other.id);
});
