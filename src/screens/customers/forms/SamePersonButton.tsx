import { ActionButton } from '@components';
import { motorcycleAmong, tidyPlate, type Customer } from '@guaya/domain';
import type { RouteProps } from '@navigation/types';
import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegistrationValues } from './registration';
import { isBlankMotorcycle } from './values';

/** For a known customer on a new motorcycle: carries it over to their record. */
export function SamePersonButton({ holder }: { holder: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { next } = useRoute<RouteProps<'RegisterCustomer'>['route']>().params;
  const { values, resetForm } = useFormikContext<RegistrationValues>();
  const [isLeaving, setLeaving] = useState(false);
  const [typed, ...others] = values.motorcycles.filter(
    motorcycle => !isBlankMotorcycle(motorcycle),
  );

  // Leaves one render after the reset, when the form no longer guards its text.
  useEffect(() => {
    if (isLeaving) {
      const params = { customerId: holder.id, typed, next };
      navigation.dispatch(
        StackActions.replace('AddCustomerMotorcycle', params),
      );
    }
  }, [isLeaving, navigation, holder.id, typed, next]);

  const isNewToThem =
    typed && !motorcycleAmong([holder], { plate: tidyPlate(typed.plate) });
  if (!isNewToThem || others.length > 0) {
    return null;
  }
  return (
    <ActionButton
      look="brand"
      label={t('customers.form.samePerson')}
      onPress={() => {
        resetForm({ values });
        setLeaving(true);
      }}
    />
  );
}
