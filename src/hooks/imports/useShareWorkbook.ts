import { useDevice } from '@hooks/common/useRuntime';
import {
  WORKBOOK_TYPE,
  writeWorkbook,
  type WrittenSheet,
} from '@spreadsheets/writing';

/** Hands sheets to the share sheet, as an .xlsx file of that name. */
export function useShareWorkbook(): (
  name: string,
  sheets: WrittenSheet[],
) => Promise<void> {
  const { files, sharing } = useDevice();

  return async (name, sheets) => {
    const content = await writeWorkbook(sheets);
    await sharing.shareFile(await files.write(name, WORKBOOK_TYPE, content));
  };
}
