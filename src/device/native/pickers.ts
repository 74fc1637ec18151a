import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Pickers } from '../types';
import { moveIntoCache } from './files';

// A quality below 1 also turns HEIC and WebP into JPEG.
const LOGO = {
  mediaType: 'photo',
  maxWidth: 512,
  maxHeight: 512,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
} as const;

const UNKNOWN_TYPE = 'application/octet-stream';

// On Android a file has whatever type the app that saved it chose to give it.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xls,
  types.xlsx,
  types.plainText,
  Platform.OS === 'android' ? ['application/csv', UNKNOWN_TYPE] : [],
].flat();

async function chooseSpreadsheet(): Promise<DocumentPickerResponse | null> {
  try {
    const [chosen] = await pick({ type: SPREADSHEET_TYPES });
    return chosen;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const pickers: Pickers = {
  async pickImage(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, assets, errorCode, errorMessage } = await launch(LOGO);
    if (didCancel) {
      return null;
    }
    const image = assets?.[0];
    if (!image?.uri) {
      throw new Error(errorMessage ?? errorCode);
    }
    const format = image.type === 'image/png' ? 'png' : 'jpeg';
    return moveIntoCache({
      uri: image.uri,
      name: `image.${format}`,
      type: `image/${format}`,
    });
  },

  async pickSpreadsheet() {
    const chosen = await chooseSpreadsheet();
    if (!chosen) {
      return null;
    }
    // The address that the picker gives is readable only for a short while.
    const [copy] = await keepLocalCopy({
      files: [{ uri: chosen.uri, fileName: 'spreadsheet' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    return moveIntoCache({
      uri: copy.localUri,
      name: chosen.name ?? 'spreadsheet',
      type: chosen.type ?? UNKNOWN_TYPE,
    });
  },
};
