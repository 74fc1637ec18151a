import {
  AREAS,
  type Credentials,
  type Registration,
  type SignedIn,
  type User,
} from '@guaya/domain';
import { accountCalls } from '@services/accounts.service';
import type { Call } from '@services/calls';
import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { POLL_MS } from './reads';
import { useRuntime } from './runtime';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, for screens that only they can reach. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('useUser needs someone signed in.');
  }
  return user;
}

/** Sends a call that answers with tokens, and signs its user in. */
export function useEnterWith<Input>(
  toCall: (input: Input) => Call<SignedIn>,
): (input: Input) => Promise<void> {
  const { client, account } = useRuntime();
  return async input => account.begin(await client.send(toCall(input)));
}

export function useSignIn(): (credentials: Credentials) => Promise<void> {
  return useEnterWith(accountCalls.signIn);
}

export function useRegister(): (registration: Registration) => Promise<void> {
  return useEnterWith(accountCalls.register);
}

/** Lets a mechanic's phone learn of new orders and permissions while it sits open. */
export function useAccountPolling(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const timer = setInterval(() => {
      if (focusManager.isFocused()) {
        runtime.refresh(AREAS);
      }
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [runtime]);
}
