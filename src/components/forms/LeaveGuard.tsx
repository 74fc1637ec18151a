import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../modals/Confirmation';

interface LeaveGuardProps {
  isUnsaved: boolean;
  /** Leaving waits for the save, whose outcome decides whether to ask. */
  isSaving: boolean;
}

/** Asks before unsaved text is lost to the back button, hardware back or a swipe. */
export function LeaveGuard({
  isUnsaved,
  isSaving,
}: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const isGuarded = isUnsaved || isSaving;

  usePreventRemove(isGuarded, ({ data }) => setLeaving(data.action));

  function leave(action: NavigationAction): void {
    setLeaving(null);
    navigation.dispatch(action);
  }

  useEffect(() => {
    if (leaving && !isGuarded) {
      leave(leaving);
    }
  });

  if (!leaving || !isUnsaved || isSaving) {
    return null;
  }
  return (
    <Confirmation
      title={t('common.discardTitle')}
      consequence={t('common.discardBody')}
      confirm={{
        label: t('common.discard'),
        look: 'danger',
        onPress: () => leave(leaving),
      }}
      cancelLabel={t('common.keepEditing')}
      onCancel={() => setLeaving(null)}
    />
  );
}
