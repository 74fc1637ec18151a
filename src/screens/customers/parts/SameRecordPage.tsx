import { EmptyState, TitledPage } from '@components';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** For a transfer or a merge whose second customer is the first one again. */
export function SameRecordPage({
  title,
  reason,
}: {
  title: string;
  reason: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitledPage title={title}>
      <EmptyState
        icon={UserRound}
        tone="attention"
        title={t('customers.sameRecord')}
        body={reason}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </TitledPage>
  );
}
