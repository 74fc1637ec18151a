import { InitialsAvatar, ItemRow, PlateBadge } from '@components';
import {
  formatMileage,
  formatPhone,
  motorcycleName,
  type Customer,
  type CustomerMotorcycle,
  type NamedMotorcycle,
} from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PersonRowProps {
  person: Pick<Customer, 'name' | 'phone'>;
}

export function PersonRow({ person }: PersonRowProps): ReactNode {
  return (
    <ItemRow
      leading={<InitialsAvatar name={person.name} />}
      title={person.name}
      caption={formatPhone(person.phone)}
    />
  );
}

interface MotorcycleRowProps {
  motorcycle: NamedMotorcycle & Partial<CustomerMotorcycle>;
  marked?: boolean;
  onPress?(): void;
}

export function MotorcycleRow({
  motorcycle: { plate, brand, model, year, color, currentKm },
  marked,
  onPress,
}: MotorcycleRowProps): ReactNode {
  const { t } = useTranslation();
  const facts = [year, color, currentKm && formatMileage(currentKm)];
  return (
    <ItemRow
      leading={<PlateBadge plate={plate} marked={marked} />}
      title={motorcycleName({ brand, model }) || t('customers.missing.unnamed')}
      caption={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
