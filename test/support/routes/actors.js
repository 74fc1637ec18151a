import { PERMISSION_NAMES } from '@guaya/domain';
import { newAdmin, newMechanic, newOwner, stranger } from '../builders';

const EVERY_PERMISSION = Object.fromEntries(
  PERMISSION_NAMES.map(name => [name, true]),
);

const mechanicWith = permissions => async world =>
  newMechanic(await world.actor('admin'), permissions);

export const ACTORS = {
  stranger: world => stranger(world.server),
  owner: world => newOwner(world.server),
  otherOwner: world => newOwner(world.server),
  admin: world => newAdmin(world.server),
  otherAdmin: world => newAdmin(world.server),
  /** Has no permission, and is assigned the order. */
  mechanic: mechanicWith({}),
  stockKeeper: mechanicWith({ canEditInventory: true }),
  bookkeeper: mechanicWith({ canSeeIncome: true }),
  receptionist: mechanicWith({ canCreateOrders: true }),
  scheduler: mechanicWith({ canManageAppointments: true }),
  async deactivated(world) {
    const admin = await world.actor('admin');
    const mechanic = await newMechanic(admin, EVERY_PERMISSION);
    await admin.put(`/team/${mechanic.user.id}/active`, { active: false });
    return mechanic;
  },
};

export const EVERYONE = Object.keys(ACTORS);
