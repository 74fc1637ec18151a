import type {
  Invite,
  InviteAcceptance,
  ItemsPage,
  Member,
  OpenInvite,
  PermissionChanges,
  SignedIn,
} from '@guaya/domain';
import { get, post, put, remove, type ReadCall, type WriteCall } from './calls';

export const teamCalls = {
  list: (): ReadCall<ItemsPage<Member>> => get('team', '/team', { limit: 100 }),
  member: (id: string): ReadCall<Member> => get('team', `/team/${id}`),
  openInvites: (): ReadCall<ItemsPage<OpenInvite>> =>
    get('team', '/team/invites'),
  revokeInvite: (id: string): WriteCall<void> =>
    remove(['team'], `/team/invites/${id}`),
  remove: (id: string): WriteCall<void> =>
    remove(['team', 'orders', 'dashboard'], `/team/${id}`),
  invite: (): WriteCall<Invite> => post(['team'], '/team/invites'),
  join: (acceptance: InviteAcceptance): WriteCall<SignedIn> =>
    post([], '/auth/invite/accept', acceptance),
  setPermissions: (id: string, changes: PermissionChanges): WriteCall<Member> =>
    put(['team'], `/team/${id}/permissions`, changes),
  setActive: (id: string, active: boolean): WriteCall<Member> =>
    put(['team'], `/team/${id}/active`, { active }),
};
