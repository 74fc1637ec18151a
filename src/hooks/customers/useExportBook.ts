import { bogotaDay } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import {
  customerWorkbook,
  WORKBOOK_TYPE,
} from '@spreadsheets/customerWorkbook';
import { useTranslation } from 'react-i18next';
import { useCustomerBook } from './useCustomerBook';

/** Hands the phone's copy of the book to the share sheet, as an .xlsx. */
export function useExportBook(): () => Promise<void> {
  const { t } = useTranslation();
  const { files, sharing } = useDevice();
  const showToast = useToast();
  const book = useCustomerBook();
  return async () => {
    if (!book) {
      return showToast(t('customers.export.notReady'), 'attention');
    }
    const name = t('customers.export.file', { day: bogotaDay(new Date()) });
    const content = await customerWorkbook(book.all(), t);
    await sharing.shareFile(await files.write(name, WORKBOOK_TYPE, content));
  };
}
