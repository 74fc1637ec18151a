import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSearchPage } from './CustomerSearchPage';

export function FindCustomerScreen({
  route,
}: RouteProps<'FindCustomer'>): ReactNode {
  const { t } = useTranslation();
  const { next, title = t('search.choose') } = route.params;
  return <CustomerSearchPage title={title} next={next} />;
}
