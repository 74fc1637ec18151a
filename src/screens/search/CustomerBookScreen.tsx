import { formatNumber } from '@guaya/domain';
import { useCustomerBook } from '@hooks/customerBook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSearchPage } from './CustomerSearchPage';

export function CustomerBookScreen(): ReactNode {
  const { t } = useTranslation();
  const count = useCustomerBook()?.size;
  return (
    <CustomerSearchPage
      title={t('tabs.CustomerBook')}
      subtitle={
        count
          ? t('search.count', { count, written: formatNumber(count) })
          : undefined
      }
    />
  );
}
