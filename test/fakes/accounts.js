import { AxiosError } from 'axios';

const TOKENS = {
  accessToken: 'fixed access token',
  refreshToken: 'fixed refresh token',
};

/** Stands in for the server's accounts: fixed tokens, and users in memory. */
export function inMemoryAccounts(users = []) {
  function signedIn({ name, email, phone, role }) {
    const isAdmin = role === 'admin';
    const permissions = {
      canEditInventory: isAdmin,
      canSeeIncome: isAdmin,
      canCreateOrders: isAdmin,
      canManageAppointments: isAdmin,
    };
    const user = {
      id: email,
      name,
      email,
      phone,
      role,
      permissions,
      workshopId: null,
    };
    return { status: 200, data: { ...TOKENS, user } };
  }

  function refuse(status, code, fields) {
    const response = { status, data: { code, message: code, fields } };
    throw new AxiosError(
      code,
      'ERR_BAD_REQUEST',
      undefined,
      undefined,
      response,
    );
  }

  return async function deliver({ url, data }) {
    const body = JSON.parse(data ?? '{}');
    const user = users.find(({ email }) => email === body.email);
    if (url === '/auth/login') {
      return user?.password === body.password
        ? signedIn(user)
        : refuse(401, 'wrongCredentials');
    }
    if (url !== '/auth/register') {
      refuse(503, 'unavailable');
    }
    if (user) {
      refuse(409, 'emailTaken', { email: 'emailTaken' });
    }
    users.push(body);
    return signedIn(body);
  };
}
