import { ItemRow, RowGroup, SectionHeading } from '@components';
import { customerMotorcycleRef, type Customer } from '@guaya/domain';
import { useNavigation } from '@react-navigation/native';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MotorcycleRow } from './rows';

const SHOWN_AT_FIRST = 4;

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
  const [isUnfolded, setUnfolded] = useState(false);
  const fleet = [
    ...customer.motorcycles.filter(({ id }) => id === pickedId),
    ...customer.motorcycles.filter(({ id }) => id !== pickedId),
  ];
  const shown = isUnfolded ? fleet : fleet.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <SectionHeading title={t('customers.motorcycles')} />
      <RowGroup>
        {shown.map(motorcycle => (
          <MotorcycleRow
            key={motorcycle.id}
            motorcycle={motorcycle}
            marked={motorcycle.id === pickedId && fleet.length > 1}
            onPress={() =>
              navigation.navigate(
                'CustomerMotorcycle',
                customerMotorcycleRef(customer, motorcycle),
              )
            }
          />
        ))}
        {shown.length < fleet.length && (
          <ItemRow
            icon={Motorbike}
            title={t('customers.fleet.showAll', { total: fleet.length })}
            onPress={() => setUnfolded(true)}
          />
        )}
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
    </>
  );
}
