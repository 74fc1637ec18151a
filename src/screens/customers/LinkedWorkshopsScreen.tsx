import { ActionButton, ScrollBody, TitledPage } from '@components';
import type { RouteProps } from '@navigation/types';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedWorkshops } from './parts/LinkedWorkshops';

export function LinkedWorkshopsScreen({
  route,
  navigation,
}: RouteProps<'LinkedWorkshops'>): ReactNode {
  const { t } = useTranslation();

  return (
    <TitledPage title={t('customers.code.yourWorkshops')}>
      <ScrollBody>
        <LinkedWorkshops {...route.params} />
        <ActionButton
          needsConnection
          look="outline"
          icon={Plus}
          label={t('customers.code.addWorkshop')}
          onPress={() => navigation.replace('ShowLinkCode', route.params)}
        />
      </ScrollBody>
    </TitledPage>
  );
}
