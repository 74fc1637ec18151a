import type {
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  User,
} from '@guaya/domain';
import { postOnce, put, remove, type WriteCall } from './calls';

export const profileCalls = {
  edit: (edit: ProfileEdit): WriteCall<User> => put(['account'], '/me', edit),
  changePassword: (change: PasswordChange): WriteCall<void> =>
    postOnce([], '/me/password', change),
  close: (proof: PasswordProof): WriteCall<void> => remove([], '/me', proof),
};
