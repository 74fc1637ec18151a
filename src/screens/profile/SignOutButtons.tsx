import { ActionButton, Confirmation } from '@components';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { DAYS_UNSENT_CHANGES_WAIT } from '@outbox/storage/expiry';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What signing out now would cost, in the user's words. */
function useSignOutWarning(): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsent = useStoreState(state => state.outbox.length);
  if (unsent > 0) {
    return t('profile.signOutUnsent', {
      count: unsent,
      days: DAYS_UNSENT_CHANGES_WAIT,
    });
  }
  return isOnline ? null : t('profile.signOutOffline');
}

/** Sign out, and delete the account. */
export function SignOutButtons(): ReactNode {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const navigation = useNavigation();
  const warning = useSignOutWarning();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <ActionButton
        look="outline"
        icon={LogOut}
        label={t('profile.signOut')}
        onPress={() => (warning ? setAsking(true) : account.signOut())}
      />
      <ActionButton
        look="dangerOutline"
        label={t('profile.close.title')}
        onPress={() => navigation.navigate('CloseAccount')}
      />
      {isAsking && warning && (
        <Confirmation
          title={t('profile.signOutTitle')}
          consequence={warning}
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
