import type {
  Invite,
  InviteAcceptance,
  ItemsPage,
  Member,
  PermissionChanges,
  SignedIn,
} from '@guaya/domain';
import { get, post, put, type ReadCall, type WriteCall } from './calls';

export const teamCalls = {
  list: (): ReadCall<ItemsPage<Member>> => get('team', '/team', { limit: 100 }),
  member: (id: string): ReadCall<Member> => get('team', `/team/${id}`),
  invite: (): WriteCall<Invite> => post(['team'], '/team/invites'),
  join: (acceptance: InviteAcceptance): WriteCall<SignedIn> =>
    post([], '/auth/invite/accept', acceptance),
  setPermissions: (id: string, changes: PermissionChanges): WriteCall<Member> =>
    put(['team'], `/team/${id}/permissions`, changes),
  setActive: (id: string, active: boolean): WriteCall<Member> =>
    put(['team'], `/team/${id}/active`, { active }),
};
