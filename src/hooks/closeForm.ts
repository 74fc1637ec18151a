import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';

/** Takes what the save resolved with. The outbox announces a change that waits. */
export function useCloseForm(): (saved: object | null) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announce = useAnnounce();
  return saved => {
    if (saved) {
      announce(t('common.saved'));
    }
    navigation.goBack();
  };
}
