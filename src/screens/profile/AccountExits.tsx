import { ActionButton, Confirmation } from '@components';
import { useRuntime, useStoreState } from '@hooks/runtime';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Sign out, and delete the account. */
export function AccountExits(): ReactNode {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const navigation = useNavigation();
  const unsent = useStoreState(state => state.outbox.length);
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <ActionButton
        look="outline"
        icon={LogOut}
        label={t('profile.signOut')}
        onPress={() => (unsent > 0 ? setAsking(true) : account.signOut())}
      />
      <ActionButton
        look="dangerOutline"
        label={t('profile.close.title')}
        onPress={() => navigation.navigate('CloseAccount')}
      />
      {isAsking && (
        <Confirmation
          title={t('profile.signOutTitle')}
          consequence={t('profile.signOutLoses', { count: unsent })}
          confirm={{
            label: t('profile.signOutAnyway'),
            look: 'danger',
            onPress: () => account.signOut(),
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
