import { formatNumber } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import { useExportBook } from '@hooks/customers/useExportBook';
import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSearchPage } from './CustomerSearchPage';

export function CustomerBookScreen(): ReactNode {
  const { t } = useTranslation();
  const count = useCustomerBook()?.size;
  const { role } = useUser();
  const navigation = useNavigation();
  const exportBook = useExportBook();
  const adminActions = [
    {
      icon: FileInput,
      label: t('search.import'),
      onPress: () => navigation.navigate('ImportCustomers'),
    },
    { icon: Share2, label: t('search.export'), onPress: exportBook },
  ];
  return (
    <CustomerSearchPage
      title={t('tabs.CustomerBook')}
      subtitle={
        count
          ? t('search.count', { count, written: formatNumber(count) })
          : undefined
      }
      action={role === 'admin' ? adminActions : undefined}
      hasFilters
    />
  );
}
