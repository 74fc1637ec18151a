import { ActionButton } from '@components';
import { motorcycleAmong, tidyPlate, type Customer } from '@guaya/domain';
import type { RouteProps } from '@navigation/types';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegistrationValues } from './registration';
import { isBlankMotorcycle } from './values';

/** For a known customer on a new motorcycle: carries it over to their record. */
export function SamePersonButton({ holder }: { holder: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { next } = useRoute<RouteProps<'RegisterCustomer'>['route']>().params;
  const { values, resetForm } = useFormikContext<RegistrationValues>();
  const [typed, ...others] = values.motorcycles.filter(
    motorcycle => !isBlankMotorcycle(motorcycle),
  );
  const isNewToThem =
    typed && !motorcycleAmong([holder], { plate: tidyPlate(typed.plate) });

  function carryOver(): void {
    // Saving there closes this form too, which must not ask to keep its text.
    resetForm({ values });
    navigation.navigate('AddCustomerMotorcycle', {
      customerId: holder.id,
      typed,
      next,
    });
  }

  return isNewToThem && others.length === 0 ? (
    <ActionButton
      look="brand"
      label={t('customers.form.samePerson')}
      onPress={carryOver}
    />
  ) : null;
}
