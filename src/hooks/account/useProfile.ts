import type {
  Credentials,
  PasswordChange,
  PasswordProof,
  ProfileEdit,
} from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useSend } from '@hooks/data/useSend';
import { accountCalls } from '@services/accounts.service';
import { toApiError } from '@services/ApiError';
import { profileCalls } from '@services/profile.service';

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const send = useSend();
  return change => send(profileCalls.changePassword(change));
}

/** It skips the outbox, which would store the password. */
export function useChangeEmail(): (edit: ProfileEdit) => Promise<void> {
  const { account } = useRuntime();
  const send = useSend();
  return async edit =>
    account.keepUser(
      await send({
        ...profileCalls.edit(edit),
        whenRepeated: accountCalls.me(),
      }),
    );
}

export function useCloseDeactivatedAccount(): (
  credentials: Credentials,
) => Promise<void> {
  const { client, account } = useRuntime();
  return async credentials => {
    await client.send(profileCalls.closeDeactivated(credentials));
    await account.end('accountDeleted');
  };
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
