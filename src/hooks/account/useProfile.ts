import type { PasswordChange, PasswordProof } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useSend } from '@hooks/data/useSend';
import { toApiError } from '@services/ApiError';
import { profileCalls } from '@services/profile.service';

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const send = useSend();
  return change => send(profileCalls.changePassword(change));
}

export function useCloseAccount(): (proof: PasswordProof) => Promise<void> {
  const { client, account } = useRuntime();
  return async proof => {
    try {
      await client.send(profileCalls.close(proof));
    } catch (error) {
      // This is the answer when an earlier try arrived unheard.
      if (toApiError(error).code !== 'accountDeleted') {
        throw error;
      }
    }
    await account.end('accountDeleted');
  };
}
