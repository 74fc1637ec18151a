import { leaveFile } from './disk';
import { installNativeModule } from './install';

/** What the user chooses next: `{ name, type, text }`, or null to back out. */
export const user = { choice: null };

async function addressOfChoice() {
  return encodeURI(`file://${await leaveFile('a copy', user.choice.text)}`);
}

installNativeModule('ImagePicker', {
  launchImageLibrary: async (_options, answer) =>
    answer(
      user.choice
        ? { assets: [{ uri: await addressOfChoice(), type: user.choice.type }] }
        : { didCancel: true },
    ),
});

installNativeModule('RNDocumentPicker', {
  async pick() {
    if (!user.choice) {
      throw Object.assign(new Error(), { code: 'OPERATION_CANCELED' });
    }
    const { name, type = null } = user.choice;
    return [{ uri: 'content://documents/7', name, type, nativeType: type }];
  },
  keepLocalCopy: async () => [
    { status: 'success', localUri: await addressOfChoice() },
  ],
});
