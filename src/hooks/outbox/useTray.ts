import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { isPending, type Change } from '@outbox/change';
import { nextToSend } from '@outbox/sendOrder';
import { ApiError } from '@services/ApiError';

interface Tray {
  changes: Change[];
  canSend: boolean;
  /** Something waits, and only because a change that it needs was refused. */
  isHeldUp: boolean;
  /** Rejects if something is left that the server has not answered. */
  sendNow(): Promise<void>;
}

export function useTray(): Tray {
  const { outbox, store } = useRuntime();
  const changes = useStoreState(state => state.outbox);
  const canSend = nextToSend(changes) !== undefined;

  async function sendNow(): Promise<void> {
    await outbox.flush();
    if (nextToSend(store.getState().outbox)) {
      throw new ApiError({ code: 'unreachable' });
    }
  }

  const isHeldUp = !canSend && changes.some(isPending);
  return { changes, canSend, isHeldUp, sendNow };
}
