import type {
  Invite,
  InviteAcceptance,
  ItemsPage,
  Member,
  PermissionChanges,
  SignedIn,
} from '@guaya/domain';
import { get, post, put, type Call } from './calls';

export const teamCalls = {
  list: (): Call<ItemsPage<Member>> => get('/team', { limit: 100 }),
  member: (id: string): Call<Member> => get(`/team/${id}`),
  invite: (): Call<Invite> => post('/team/invites'),
  join: (acceptance: InviteAcceptance): Call<SignedIn> =>
    post('/auth/invite/accept', acceptance),
  setPermissions: (id: string, changes: PermissionChanges): Call<Member> =>
    put(`/team/${id}/permissions`, changes),
  setActive: (id: string, active: boolean): Call<Member> =>
    put(`/team/${id}/active`, { active }),
};
