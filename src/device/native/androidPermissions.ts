import { PermissionsAndroid, type Permission } from 'react-native';
import type { PermissionAnswer } from '../types';

/** Asks in one dialog, and is content with any one of the permissions. */
export async function askAndroidForAny(
  ...permissions: Permission[]
): Promise<PermissionAnswer> {
  // Requesting would offer precise location again to someone who chose approximate.
  const held = await Promise.all(
    permissions.map(permission => PermissionsAndroid.check(permission)),
  );
  if (held.includes(true)) {
    return 'granted';
  }
  const answers = Object.values(
    await PermissionsAndroid.requestMultiple(permissions),
  );
  if (answers.includes('granted')) {
    return 'granted';
  }
  return answers.includes('never_ask_again') ? 'blocked' : 'denied';
}
