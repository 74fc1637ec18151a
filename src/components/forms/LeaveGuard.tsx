import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../modals/Confirmation';

/** Asks before unsaved text is lost to the back button, hardware back or a swipe. */
export function LeaveGuard({ isUnsaved }: { isUnsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isUnsaved, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <Confirmation
        title={t('common.discardTitle')}
        consequence={t('common.discardBody')}
        confirm={{
          label: t('common.discard'),
          look: 'danger',
          onPress() {
            setLeaving(null);
            navigation.dispatch(leaving);
          },
        }}
        cancelLabel={t('common.keepEditing')}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}
