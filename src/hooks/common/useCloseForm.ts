import type { SaveResult } from '@outbox/Outbox';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Leaves a form that has been saved. `useCommand` announces a change that waits. */
export function useCloseForm(): (result: SaveResult) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  return ({ outcome }) => {
    if (outcome === 'saved') {
      showToast(t('common.saved'));
    }
    if (outcome === 'conflict') {
      navigation.dispatch(StackActions.popTo('Outbox'));
    } else {
      navigation.goBack();
    }
  };
}
