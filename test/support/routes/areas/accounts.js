import * as the from '../records';
import { accountFields, PASSWORD } from '../../builders';
import { EVERYONE } from '../actors';
import { person } from '../bodies';
import { ADMIN, ADMINS, route, SIGNED_IN } from '../route';

const account = async id => accountFields({ email: await id(the.newEmail) });

// prettier-ignore
export const accountsRows = [
  route('GET /health', EVERYONE),
  route('POST /auth/register', EVERYONE, async id => ({ body: { ...await account(id), role: 'owner' } })),
  route('POST /auth/invite/accept', EVERYONE, async id => ({ body: { ...await account(id), code: await id(the.invite) } })),
  route('POST /auth/login', EVERYONE, async id => ({ body: { email: await id(the.loginEmail), password: PASSWORD } })),
  route('POST /auth/refresh', EVERYONE, async id => ({ body: { refreshToken: await id(the.refreshToken) } })),
  route('POST /auth/logout', EVERYONE, async id => ({ body: { refreshToken: await id(the.refreshToken) } })),
  route('POST /auth/delete-account', EVERYONE, async id => ({ body: { email: await id(the.formerEmail), password: PASSWORD } })),
  route('GET /me', SIGNED_IN),
  route('PUT /me', SIGNED_IN, async id => ({ body: { ...person, password: PASSWORD, email: await id(the.newEmail) } })),
  route('POST /me/password', SIGNED_IN, () => ({ body: { password: PASSWORD, newPassword: 'otra clave larga' } })),
  route('DELETE /me', SIGNED_IN, () => ({ body: { password: PASSWORD } })),
  route('GET /team', ADMINS),
  route('POST /team/invites', ADMINS),
  route('GET /team/invites', ADMINS),
  route('DELETE /team/invites/:id', ADMIN, async id => ({ ids: [await id(the.openInvite)] })),
  route('DELETE /team/:id', ADMIN, async id => ({ ids: [await id(the.member)] })),
  route('GET /team/:id', ADMIN, async id => ({ ids: [await id(the.member)] })),
  route('PUT /team/:id/permissions', ADMIN, async id => ({ ids: [await id(the.member)], body: { canEditInventory: true, canSeeIncome: true, canCreateOrders: true } })),
  route('PUT /team/:id/active', ADMIN, async id => ({ ids: [await id(the.member)], body: { active: false } })),
];
