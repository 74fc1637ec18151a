import { ActionButton, Banner } from '@components';
import { useStoreState } from '@hooks/common/useRuntime';
import { useNotificationsAllowed } from '@hooks/device/useNotificationsAllowed';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Draws nothing unless the user wants notifications and the system would not show them. */
export function NotificationsBlockedBanner(): ReactNode {
  const { t } = useTranslation();
  const areWanted = useStoreState(state => state.preferences.notifications);
  const { isAllowed, ask } = useNotificationsAllowed();
  if (isAllowed || !areWanted) {
    return null;
  }
  return (
    <Banner
      tone="attention"
      icon={BellOff}
      message={t('common.notificationsBlocked')}
    >
      <ActionButton
        look="outline"
        label={t('common.allowNotifications')}
        onPress={ask}
      />
    </Banner>
  );
}
