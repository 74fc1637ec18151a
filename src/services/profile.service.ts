import type {
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  User,
} from '@guaya/domain';
import { post, put, remove, type Call } from './calls';

export const profileCalls = {
  edit: (edit: ProfileEdit): Call<User> => put('/me', edit),
  changePassword: (change: PasswordChange): Call<void> =>
    post('/me/password', change),
  close: (proof: PasswordProof): Call<void> => remove('/me', proof),
};
