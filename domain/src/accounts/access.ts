import type { Permissions, User } from './schemas';

/** Who may use a route or a screen. `staff` is an admin or a mechanic, and `book` whoever works with customers. */
export type Access =
  | 'public'
  | 'signedIn'
  | 'owner'
  | 'admin'
  | 'staff'
  | 'book'
  | keyof Permissions;

function fits(user: User, access: Access): boolean {
  switch (access) {
    case 'public':
    case 'signedIn':
      return true;
    case 'owner':
    case 'admin':
      return user.role === access;
    case 'staff':
      return user.role !== 'owner';
    case 'book':
      return (
        user.permissions.canCreateOrders ||
        user.permissions.canManageAppointments
      );
    default:
      return user.permissions[access];
  }
}

/** A list admits anyone who fits one of its entries. */
export function isAdmitted(user: User, admitted: Access | Access[]): boolean {
  return [admitted].flat().some(access => fits(user, access));
}
