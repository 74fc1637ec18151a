import type { ImportLimits, ImportSheet } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { loadSpreadsheetLibrary } from '@spreadsheets/library';
import { checkFileSize } from '@spreadsheets/limits';
import { readSpreadsheet } from '@spreadsheets/reading';
import { toByteArray } from 'base64-js';

export interface PickedSpreadsheet {
  name: string;
  sheets: ImportSheet[];
}

/** Resolves with null when the user backs out of the picker. */
export function usePickSpreadsheet(
  limits: ImportLimits,
): () => Promise<PickedSpreadsheet | null> {
  const { pickers, files } = useDevice();

  return async () => {
    const file = await pickers.pickSpreadsheet();
    if (!file) {
      return null;
    }
    checkFileSize(file.bytes, limits);
    const content = toByteArray(await files.readBase64(file));
    const library = await loadSpreadsheetLibrary();
    return {
      name: file.name,
      sheets: readSpreadsheet(library, content, limits),
    };
  };
}
