import type { Credentials, Registration, SignedIn, User } from '@guaya/domain';
import { get, post, type Call } from './calls';

export const accountCalls = {
  register: (registration: Registration): Call<SignedIn> =>
    post('/auth/register', registration),
  signIn: (credentials: Credentials): Call<SignedIn> =>
    post('/auth/login', credentials),
  renew: (refreshToken: string): Call<SignedIn> =>
    post('/auth/refresh', { refreshToken }),
  revoke: (refreshToken: string): Call<void> =>
    post('/auth/logout', { refreshToken }),
  me: (): Call<User> => get('/me'),
};
