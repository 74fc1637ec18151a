import type { Side } from '@guaya/domain';
import { useUser } from './useUser';

/** Owners and workshops share the screens of appointments and inquiries. */
export function useViewerSide(): { mine: Side; theirs: Side } {
  return useUser().role === 'owner'
    ? { mine: 'owner', theirs: 'workshop' }
    : { mine: 'workshop', theirs: 'owner' };
}
