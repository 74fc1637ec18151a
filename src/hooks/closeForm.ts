import type { SaveResult } from '@outbox/Outbox';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';

/** Leaves a form that has been saved. `useCommand` announces a change that waits. */
export function useCloseForm(): (result: SaveResult) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announce = useAnnounce();
  return ({ outcome }) => {
    if (outcome === 'saved') {
      announce(t('common.saved'));
    }
    if (outcome === 'conflict') {
      navigation.dispatch(StackActions.popTo('Outbox'));
    } else {
      navigation.goBack();
    }
  };
}
