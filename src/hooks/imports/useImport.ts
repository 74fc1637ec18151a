import type {
  ImportPreview,
  ImportResult,
  ImportRow,
  ImportSheet,
  SheetReading,
} from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useSend } from '@hooks/data/useSend';
import type { WriteCall } from '@services/calls';
import { itemImportCalls } from '@services/imports.service';
import { loadSpreadsheetLibrary } from '@spreadsheets/library';
import { checkFileSize, readSpreadsheet } from '@spreadsheets/reading';
import { toByteArray } from 'base64-js';
import { useState } from 'react';

export interface PickedSpreadsheet {
  name: string;
  sheets: ImportSheet[];
}

/** A sheet's rows, and what saving them would do. */
export type ImportPlan = SheetReading & ImportPreview;

interface Upload<Answer> {
  send(reading: SheetReading): Promise<Answer>;
  /** The share of the rows that has left the phone; null when none are on their way. */
  progress: number | null;
}

/** Resolves with null when the user backs out of the picker. */
export function usePickSpreadsheet(): () => Promise<PickedSpreadsheet | null> {
  const { pickers, files } = useDevice();
  return async () => {
    const file = await pickers.pickSpreadsheet();
    if (!file) {
      return null;
    }
    checkFileSize(file.bytes);
    const content = toByteArray(await files.readBase64(file));
    const library = await loadSpreadsheetLibrary();
    return { name: file.name, sheets: readSpreadsheet(library, content) };
  };
}

function useUpload<Answer>(
  toCall: (rows: ImportRow[]) => WriteCall<Answer>,
): Upload<Answer> {
  const send = useSend();
  const [progress, setProgress] = useState<number | null>(null);
  return {
    progress,
    send({ accepted }) {
      setProgress(0);
      return send({
        ...toCall(accepted.map(row => row.item)),
        onProgress: share =>
          setProgress(last => (last === null ? null : share)),
      }).finally(() => setProgress(null));
    },
  };
}

export function useImportPreview(): Upload<ImportPreview> {
  return useUpload(itemImportCalls.preview);
}

export function useImportSave(): Upload<ImportResult> {
  return useUpload(itemImportCalls.save);
}
