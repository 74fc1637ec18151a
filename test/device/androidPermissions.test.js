import { permissions } from '../fakes/native/permissions';
import { askAndroidForAny } from '../../src/device/native/androidPermissions';

const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';
const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';

test('someone who chose approximate location is not asked again', async () => {
  Object.assign(permissions, { held: [APPROXIMATE], dialogsShown: 0 });

  await askAndroidForAny(PRECISE, APPROXIMATE);

  expect(permissions.dialogsShown).toBe(0);
});

test('someone who holds neither gets the dialog’s answer', async () => {
  permissions.held = [];

  expect(await askAndroidForAny(PRECISE, APPROXIMATE)).toBe('blocked');
});
