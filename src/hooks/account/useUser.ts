import type { User } from '@guaya/domain';
import { createContext, useContext } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, for screens that only they can reach. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('useUser needs someone signed in.');
  }
  return user;
}
