import type {
  Invite,
  InviteAcceptance,
  Member,
  OpenInvite,
  PermissionChanges,
} from '@guaya/domain';
import { useSignInWith } from '@hooks/account/useSignIn';
import { useUser } from '@hooks/account/useUser';
import {
  usePages,
  useRead,
  useSetQueryData,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import type { WriteCall } from '@services/calls';
import { teamCalls } from '@services/team.service';

interface MemberChanges {
  setPermissions(changes: PermissionChanges): Promise<void>;
  setActive(active: boolean): Promise<void>;
  remove(): Promise<void>;
}

/** Active mechanics first. Only an admin may read it. */
export function useMembers(): PagedRead<Member> {
  return usePages(teamCalls.list(), { enabled: useUser().role === 'admin' });
}

/** Those who can be given an order, up to the hundred of the first page. */
export function useActiveMechanics(): Read<Member[]> {
  const read = useMembers();
  return { ...read, data: read.data?.filter(member => member.active) };
}

export function useMember(id: string): Read<Member> {
  return useRead(teamCalls.member(id));
}

export function useMemberChanges(id: string): MemberChanges {
  const send = useSend();
  const setQueryData = useSetQueryData();
  const change = async (call: WriteCall<Member>): Promise<void> =>
    setQueryData(teamCalls.member(id), await send(call));
  return {
    setPermissions: changes => change(teamCalls.setPermissions(id, changes)),
    setActive: active => change(teamCalls.setActive(id, active)),
    remove: () => send(teamCalls.remove(id)),
  };
}

export function useInvite(): () => Promise<Invite> {
  const send = useSend();
  return () => send(teamCalls.invite());
}

export function useOpenInvites(): OpenInvite[] {
  return useRead(teamCalls.openInvites()).data?.items ?? [];
}

export function useRevokeInvite(): (id: string) => Promise<void> {
  const send = useSend();
  return id => send(teamCalls.revokeInvite(id));
}

export function useJoinWorkshop(): (
  acceptance: InviteAcceptance,
) => Promise<void> {
  return useSignInWith(teamCalls.join);
}
