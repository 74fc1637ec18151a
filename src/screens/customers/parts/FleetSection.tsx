import { FleetFinder, ItemRow, RowGroup, SectionHeading } from '@components';
import {
  customerMotorcycleRef,
  type Customer,
  type CustomerMotorcycle,
} from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleRow } from './rows';

interface FleetSectionProps {
  customer: Customer;
  /** The motorcycle that was searched for or scanned. It comes first. */
  pickedId?: string;
}

export function FleetSection({
  customer,
  pickedId,
}: FleetSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPicked = ({ id }: CustomerMotorcycle): boolean => id === pickedId;

  return (
    <>
      <SectionHeading title={t('customers.motorcycles')} />
      <FleetFinder motorcycles={customer.motorcycles} pickedId={pickedId}>
        {(shown, showAllButton) => (
          <RowGroup>
            {[
              ...shown.filter(isPicked),
              ...shown.filter(motorcycle => !isPicked(motorcycle)),
            ].map(motorcycle => (
              <MotorcycleRow
                key={motorcycle.id}
                motorcycle={motorcycle}
                marked={isPicked(motorcycle) && customer.motorcycles.length > 1}
                onPress={() =>
                  navigation.navigate(
                    'CustomerMotorcycle',
                    customerMotorcycleRef(customer, motorcycle),
                  )
                }
              />
            ))}
            {showAllButton}
            <ItemRow
              icon={Plus}
              tone="attention"
              title={t('customers.fleet.add')}
              onPress={() =>
                navigation.navigate('AddCustomerMotorcycle', {
                  customerId: customer.id,
                })
              }
            />
          </RowGroup>
        )}
      </FleetFinder>
    </>
  );
}
