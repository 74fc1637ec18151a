import { installNativeModule } from './install';

export const permissions = { held: [], dialogsShown: 0 };

installNativeModule('PermissionsAndroid', {
  checkPermission: async name => permissions.held.includes(name),
  async requestMultiplePermissions(names) {
    permissions.dialogsShown++;
    return Object.fromEntries(names.map(name => [name, 'never_ask_again']));
  },
});
