import fc from 'fast-check';
import {
  counterFields,
  newOtherRider,
  newRider,
  requestFields,
  today,
} from '../support/appointments';
import { newAdmin, newCustomer } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

// Few slots, close to the clock, so that actions collide and requests expire.
const SLOTS = ['10:30', '11:00', '11:30', '14:00'].map(today);

const LEGAL_CHANGES = [
  'new to requested',
  'new to confirmed',
  'requested to confirmed',
  'requested to declined',
  'requested to cancelled',
  'confirmed to done',
  'confirmed to cancelled',
];

const byAdmin =
  (decision, fields) =>
  ({ admin, target, start }) =>
    admin.try('POST', `/appointments/${target.id}/${decision}`, {
      start,
      reason: 'Imprevisto',
      ...fields,
    });

const byOwner =
  decision =>
  ({ riders, rider, target, start }) => {
    const owner =
      riders.find(({ user }) => user.id === target.ownerUserId) ?? rider;
    return owner.try('POST', `/appointments/${target.id}/${decision}`, {
      start: target.proposedStart ?? start,
    });
  };

const ACTIONS = {
  request: ({ admin, rider, start }) =>
    rider.try('POST', '/appointments', requestFields(rider, admin, start)),
  bookAtCounter: ({ admin, customer, start }) =>
    admin.try('POST', '/agenda', counterFields(customer, start)),
  confirm: byAdmin('confirm'),
  decline: byAdmin('decline'),
  propose: byAdmin('reschedule'),
  move: byAdmin('reschedule', { agreed: true }),
  withdraw: byAdmin('withdraw'),
  cancel: byAdmin('cancel'),
  finish: byAdmin('done'),
  noShow: byAdmin('no-show'),
  accept: byOwner('accept'),
  turnDown: byOwner('turn-down'),
  cancelOwn: byOwner('cancel'),
};

const anyAction = fc.record({
  name: fc.constantFrom(
    'request',
    'request',
    'accept',
    ...Object.keys(ACTIONS),
  ),
  start: fc.constantFrom(...SLOTS),
  pick: fc.nat(50),
});

const anyStep = fc.record({
  minutesLater: fc.constantFrom(0, 0, 0, 15),
  atOnce: fc.array(anyAction, { minLength: 1, maxLength: 3 }),
});

async function newCast(riders) {
  const admin = await newAdmin(server);
  return { admin, riders, customer: await newCustomer(admin) };
}

function take({ name, start, pick }, cast, appointments) {
  const target = appointments[pick % appointments.length];
  const rider = cast.riders[pick % cast.riders.length];
  return ACTIONS[target ? name : 'request']({ ...cast, rider, target, start });
}

// Two actions at once can change a status twice, so the database logs each change.
beforeAll(async () => {
  await server.db.run('CREATE TABLE status_changes (change text)');
  await server.db.run(`
    CREATE FUNCTION log_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO status_changes SELECT coalesce(OLD.status, 'new') || ' to ' || NEW.status
      WHERE OLD.status IS DISTINCT FROM NEW.status;
      RETURN NULL;
    END $$`);
  await server.db.run(`
    CREATE TRIGGER log_status_change AFTER INSERT OR UPDATE ON appointments
    FOR EACH ROW EXECUTE FUNCTION log_status_change()`);
});

async function changesSoFar() {
  const rows = await server.db.all(
    'SELECT DISTINCT change FROM status_changes',
  );
  return rows.map(({ change }) => change);
}

test('no sequence of actions holds a slot twice or changes a status illegally', async () => {
  const riders = [await newRider(server), await newOtherRider(server)];

  async function play(steps) {
    server.now = new Date(today('10:00'));
    const cast = await newCast(riders);
    let before = [];
    for (const { minutesLater, atOnce } of steps) {
      server.now = new Date(server.now.getTime() + minutesLater * 60_000);
      const replies = await Promise.all(
        atOnce.map(action => take(action, cast, before)),
      );
      const after = await server.db.all(
        'SELECT * FROM appointments WHERE workshop_id = $1 ORDER BY created_at',
        [cast.admin.workshop.id],
      );
      const changes = await changesSoFar();
      const held = after
        .filter(({ status }) => status === 'confirmed' || status === 'done')
        .map(({ start }) => start);

      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect(held).toEqual([...new Set(held)]);
      expect(LEGAL_CHANGES).toEqual(expect.arrayContaining(changes));
      before = after;
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 15, maxLength: 25 }), play),
    // A race does not repeat itself, so shrinking would only run out the clock.
    { seed: 4, numRuns: 20, endOnFailure: true },
  );
  // Otherwise the sequences could pass by having every action refused.
  expect(new Set(await changesSoFar())).toEqual(new Set(LEGAL_CHANGES));
});
