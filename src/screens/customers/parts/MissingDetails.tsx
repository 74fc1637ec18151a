import { ActionButton, Banner } from '@components';
import {
  customerMotorcycleRef,
  missingDetails,
  type Customer,
} from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MOST_NAMED = 3;

/** Says what was left for later. A phone and a motorcycle have their own buttons on the record. */
export function MissingDetails({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missing = missingDetails(customer).slice(0, MOST_NAMED);
  const unnamed = missing.find(detail => 'of' in detail)?.of;
  if (missing.length === 0) {
    return null;
  }
  const details = missing
    .map(detail =>
      'of' in detail
        ? t('customers.missing.brandAndLine', { plate: detail.of.plate })
        : t(`customers.missing.${detail.what}`),
    )
    .join(', ');

  return (
    <Banner message={t('customers.missing.list', { details })}>
      {unnamed && (
        <ActionButton
          look="outline"
          label={t('customers.missing.complete', { plate: unnamed.plate })}
          onPress={() =>
            navigation.navigate(
              'EditCustomerMotorcycle',
              customerMotorcycleRef(customer, unnamed),
            )
          }
        />
      )}
    </Banner>
  );
}
