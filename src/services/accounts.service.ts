import type { Credentials, Registration, SignedIn, User } from '@guaya/domain';
import { get, post, type ReadCall, type WriteCall } from './calls';

export const accountCalls = {
  register: (registration: Registration): WriteCall<SignedIn> =>
    post([], '/auth/register', registration),
  signIn: (credentials: Credentials): WriteCall<SignedIn> =>
    post([], '/auth/login', credentials),
  renew: (refreshToken: string): WriteCall<SignedIn> =>
    post([], '/auth/refresh', { refreshToken }),
  revoke: (refreshToken: string): WriteCall<void> =>
    post([], '/auth/logout', { refreshToken }),
  me: (): ReadCall<User> => get('account', '/me'),
};
