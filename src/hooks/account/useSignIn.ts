import type { Credentials, Registration, SignedIn } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { accountCalls } from '@services/accounts.service';
import type { Call } from '@services/calls';

/** Sends a call that answers with tokens, and signs its user in. */
export function useSignInWith<Input>(
  toCall: (input: Input) => Call<SignedIn>,
): (input: Input) => Promise<void> {
  const { client, account } = useRuntime();
  return async input => account.begin(await client.send(toCall(input)));
}

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  return useSignInWith(accountCalls.signIn);
}

export function useRegister(): (registration: Registration) => Promise<void> {
  return useSignInWith(accountCalls.register);
}
