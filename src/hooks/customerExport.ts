import { bogotaDay } from '@guaya/domain';
import { customerWorkbook, WORKBOOK_TYPE } from '@services/customerWorkbook';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { useCustomerBook } from './customerBook';
import { useDevice } from './runtime';

/** Hands the phone's copy of the book to the share sheet, as an .xlsx. */
export function useExportBook(): () => Promise<void> {
  const { t } = useTranslation();
  const { files, sharing } = useDevice();
  const announce = useAnnounce();
  const book = useCustomerBook();
  return async () => {
    if (!book) {
      return announce(t('customers.export.notReady'), 'attention');
    }
    const name = t('customers.export.file', { day: bogotaDay(new Date()) });
    const content = await customerWorkbook(book.all(), t);
    await sharing.shareFile(await files.write(name, WORKBOOK_TYPE, content));
  };
}
