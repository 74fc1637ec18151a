import { ItemRow, RowGroup } from '@components';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What a mechanic can still do once their workshop has deactivated them. */
export function DeactivatedRows({ email }: { email?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ItemRow
        icon={KeyRound}
        title={t('accounts.deactivated.join')}
        caption={t('accounts.deactivated.joinCaption')}
        onPress={() => navigation.navigate('JoinWorkshop', { email })}
      />
      <ItemRow
        icon={UserX}
        tone="danger"
        title={t('profile.close.title')}
        onPress={() =>
          navigation.navigate('CloseDeactivatedAccount', { email })
        }
      />
    </RowGroup>
  );
}
