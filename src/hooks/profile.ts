import type {
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  User,
} from '@guaya/domain';
import { profileCalls } from '@services/profile.service';
import { useRuntime } from './runtime';
import { useSave, useSend, type SaveForm } from './writes';

export function useEditProfile(): SaveForm<ProfileEdit, User> {
  const save = useSave();
  return (edit, draft) =>
    save({
      kind: 'profile',
      title: edit.name,
      call: profileCalls.edit(edit),
      draft,
    });
}

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const send = useSend();
  return change => send(profileCalls.changePassword(change));
}

export function useCloseAccount(): (proof: PasswordProof) => Promise<void> {
  const { client, account } = useRuntime();
  return async proof => {
    await client.send(profileCalls.close(proof));
    await account.signOut();
  };
}
