import { useAnnounce } from '@hooks/announcements';
import type { SaveForm } from '@hooks/writes';
import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@store/outbox.slice';
import { useTranslation } from 'react-i18next';

/** Says "Saved", since the record may be far down the list that the form returns to. */
export function useSaveAndLeave<Input>(
  save: SaveForm<Input, object>,
): (input: Input, draft: Draft) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announce = useAnnounce();
  return async (input, draft) => {
    if (await save(input, draft)) {
      announce(t('common.saved'));
    }
    navigation.goBack();
  };
}
