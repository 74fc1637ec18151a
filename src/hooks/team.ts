import type { ListPage, Member } from '@guaya/domain';
import { teamCalls } from '@services/team.service';
import { useRead, type Read } from './reads';

/** The first hundred mechanics, active ones first. Only an admin may read it. */
export function useTeam(): Read<ListPage<Member>> {
  return useRead(teamCalls.list());
}
