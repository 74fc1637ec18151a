import type {
  Credentials,
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  User,
} from '@guaya/domain';
import { post, postOnce, put, remove, type WriteCall } from './calls';

export const profileCalls = {
  edit: (edit: ProfileEdit): WriteCall<User> => put(['account'], '/me', edit),
  changePassword: (change: PasswordChange): WriteCall<void> =>
    postOnce([], '/me/password', change),
  closeDeactivated: (credentials: Credentials): WriteCall<void> =>
    post([], '/auth/delete-account', credentials),
  close: (proof: PasswordProof): WriteCall<void> => remove([], '/me', proof),
};
