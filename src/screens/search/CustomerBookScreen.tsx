import { formatNumber } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import { useExportBook } from '@hooks/customers/useExportBook';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSearchPage } from './CustomerSearchPage';

export function CustomerBookScreen(): ReactNode {
  const { t } = useTranslation();
  const count = useCustomerBook()?.size;
  const { role } = useUser();
  const exportBook = useExportBook();
  return (
    <CustomerSearchPage
      title={t('tabs.CustomerBook')}
      subtitle={
        count
          ? t('search.count', { count, written: formatNumber(count) })
          : undefined
      }
      action={
        role === 'admin'
          ? { icon: FileDown, label: t('search.export'), onPress: exportBook }
          : undefined
      }
    />
  );
}
