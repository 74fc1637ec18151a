import type { SignedIn } from '@guaya/domain';
import { Actor } from '../server/Actor';

export const DEMO_PASSWORD = 'guaya-demo';

export const DEMO_LOGINS = {
  admin: 'taller@example.com',
  mechanic: 'mecanico@example.com',
  owner: 'moto@example.com',
};

interface DemoAccount {
  name: string;
  email: string;
  phone: string;
  role?: 'owner' | 'admin';
  /** A mechanic's invite. */
  code?: string;
}

export async function openAccount(
  url: string,
  account: DemoAccount,
): Promise<Actor> {
  const signedIn = await new Actor(url).post<SignedIn>(
    account.code ? '/auth/invite/accept' : '/auth/register',
    { ...account, password: DEMO_PASSWORD, acceptsPrivacyPolicy: true },
  );
  return new Actor(url, signedIn);
}
