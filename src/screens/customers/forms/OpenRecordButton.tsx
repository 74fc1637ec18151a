import { ActionButton } from '@components';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Opens a customer over the form, which keeps what was typed. */
export function OpenRecordButton({
  customerId,
}: {
  customerId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      look="outline"
      label={t('customers.form.openRecord')}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('CustomerProfile', { customerId }),
        )
      }
    />
  );
}
