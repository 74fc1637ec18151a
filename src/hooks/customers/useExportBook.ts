import { bogotaDay } from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useShareWorkbook } from '@hooks/imports/useShareWorkbook';
import { customerWorkbook } from '@spreadsheets/customerWorkbook';
import { useTranslation } from 'react-i18next';
import { useCustomerBook } from './useCustomerBook';

/** Hands the phone's copy of the book to the share sheet, as an .xlsx. */
export function useExportBook(): () => Promise<void> {
  const { t } = useTranslation();
  const shareWorkbook = useShareWorkbook();
  const showToast = useToast();
  const book = useCustomerBook();
  return async () => {
    if (!book) {
      return showToast(t('customers.export.notReady'), 'attention');
    }
    const name = t('customers.export.file', { day: bogotaDay(new Date()) });
    await shareWorkbook(name, customerWorkbook(book.all(), t));
  };
}
