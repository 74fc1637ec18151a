import { bogotaDay, bogotaTime, withSlotTapped } from '@guaya/domain';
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

const USUAL_CHANGES = [
  'new to requested',
  'new to confirmed',
  'requested to confirmed',
  'requested to declined',
  'requested to cancelled',
  'confirmed to done',
  'confirmed to cancelled',
];
const LEGAL_CHANGES = [
  ...USUAL_CHANGES,
  'confirmed to noShow',
  'noShow to done',
  'noShow to confirmed',
  'done to confirmed',
];

const byAdmin =
  (decision, fields) =>
  ({ admin, target, start }) =>
    admin.try('POST', `/appointments/${target.id}/${decision}`, {
      start,
      reason: 'Imprevisto',
      ...fields,
    });

const answer = (side, decision) => cast =>
  side(decision)({ ...cast, start: cast.target.proposedStart ?? cast.start });

const byOwner =
  decision =>
  ({ riders, rider, target, start }) => {
    const owner =
      riders.find(({ user }) => user.id === target.ownerUserId) ?? rider;
    return owner.try('POST', `/appointments/${target.id}/${decision}`, {
      start,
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
  withdraw: answer(byAdmin, 'withdraw'),
  acceptChange: answer(byAdmin, 'accept'),
  reopen: byAdmin('reopen'),
  cancel: byAdmin('cancel'),
  finish: byAdmin('done'),
  noShow: byAdmin('no-show'),
  askToMove: byOwner('reschedule'),
  accept: answer(byOwner, 'accept'),
  turnDown: answer(byOwner, 'turn-down'),
  cancelOwn: byOwner('cancel'),
  setCapacity: ({ admin, pick }) =>
    admin.try('PUT', '/workshop', { capacity: 1 + (pick % 3) }),
  setAutoConfirm: ({ admin, pick }) =>
    admin.try('PUT', '/workshop', { autoConfirm: pick % 2 === 0 }),
  block: ({ admin, start }) =>
    admin.try('POST', '/agenda/blocks', {
      day: bogotaDay(start),
      ...withSlotTapped({ from: '', to: '' }, bogotaTime(start)),
    }),
  async unblock({ admin, start, target }) {
    const { blocks } = await admin.get(
      `/agenda?from=${bogotaDay(start)}&days=1`,
    );
    return admin.try('DELETE', `/agenda/blocks/${(blocks[0] ?? target).id}`);
  },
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
  return ACTIONS[target ? name : 'request']({
    ...cast,
    rider,
    target,
    start,
    pick,
  });
}

// Two actions at once can change a status twice, or the capacity just after a place
// is taken. So the database logs each change, and each place that was not to be had.
beforeAll(async () => {
  await server.db.run('CREATE TABLE status_changes (change text)');
  await server.db.run(`
    CREATE FUNCTION log_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO status_changes SELECT CASE WHEN OLD.cancellation = 'noShow' THEN 'noShow' ELSE coalesce(OLD.status, 'new') END
        || ' to ' || CASE WHEN NEW.cancellation = 'noShow' THEN 'noShow' ELSE NEW.status END
      WHERE OLD.status IS DISTINCT FROM NEW.status;

      IF NEW.place IS NOT NULL AND (OLD.place IS NULL OR OLD.start <> NEW.start) THEN
        INSERT INTO status_changes
        SELECT 'placed over capacity' FROM workshops WHERE id = NEW.workshop_id AND capacity < (
          SELECT count(place) FROM appointments WHERE workshop_id = NEW.workshop_id AND start = NEW.start);
      END IF;

      IF NEW.status = 'confirmed' AND (coalesce(OLD.status, 'requested') = 'requested' OR OLD.start <> NEW.start) THEN
        INSERT INTO status_changes
        SELECT 'booked in blocked hours' FROM blocked_hours
        WHERE workshop_id = NEW.workshop_id AND NEW.start = (day || ' ' || from_time || '-05')::timestamptz;
      END IF;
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

test('no sequence of actions overfills a slot, books blocked hours or changes a status illegally', async () => {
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
        .filter(({ status, place }) => status === 'confirmed' || place !== null)
        .map(({ start, place }) => `${start} ${place}`);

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
  expect(await changesSoFar()).toEqual(expect.arrayContaining(USUAL_CHANGES));
  expect(await server.db.all('SELECT DISTINCT kind FROM notices')).toEqual(
    expect.arrayContaining([
      { kind: 'appointmentBooked' },
      { kind: 'workshopClosed' },
    ]),
  );
});
