import { Platform } from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';
import type { Nfc } from '../types';

// The phone has one reader, so each read takes its turn from the one before.
let turn = 0;
let closing = Promise.resolve();

function cancel(): Promise<void> {
  turn += 1;
  closing = closing.then(() => NfcManager.cancelTechnologyRequest());
  return closing;
}

/** Only NFC-A, the kind of the common stickers: both platforms give its id alike. */
async function waitForTag(prompt: string): Promise<string | null> {
  try {
    await NfcManager.requestTechnology(NfcTech.NfcA, {
      alertMessage: prompt,
      // Keeps Android from opening whatever link the tag holds.
      isReaderModeEnabled: true,
      readerModeFlags: NfcAdapter.FLAG_READER_NFC_A,
    });
    const tag = await NfcManager.getTag({ readNdef: false });
    return tag?.id?.toUpperCase() ?? null;
  } catch (error) {
    if (
      error instanceof NfcError.UserCancel ||
      error instanceof NfcError.Timeout
    ) {
      return null;
    }
    throw error;
  }
}

export const nfc: Nfc = {
  async status() {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    return (await NfcManager.isEnabled()) ? 'ready' : 'off';
  },

  async readTagId(prompt) {
    // Android lets go a second late, and would end a read begun meanwhile.
    const closed = cancel();
    const myTurn = turn;
    await closed;
    await NfcManager.start();
    try {
      return myTurn === turn ? await waitForTag(prompt) : null;
    } finally {
      if (myTurn === turn) {
        cancel();
      }
    }
  },

  cancel,

  async openSettings() {
    // iOS has no switch for NFC.
    if (Platform.OS === 'android') {
      await NfcManager.goToNfcSetting();
    }
  },
};
