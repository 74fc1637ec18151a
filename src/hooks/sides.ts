import type { Side } from '@guaya/domain';
import { useUser } from './account';

/** Owners and workshops share the screens of appointments and inquiries. */
export function useSides(): { mine: Side; theirs: Side } {
  return useUser().role === 'owner'
    ? { mine: 'owner', theirs: 'workshop' }
    : { mine: 'workshop', theirs: 'owner' };
}
