import { ChoiceChips } from '@components';
import { CUSTOMER_FILTERS, type CustomerFilter } from '@guaya/domain';
import { useFilterCounts } from '@hooks/search/useCustomerSearch';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface CustomerFiltersProps {
  filter: CustomerFilter | undefined;
  onChange(filter: CustomerFilter | undefined): void;
}

function Filters({ filter, onChange }: CustomerFiltersProps): ReactNode {
  const { t } = useTranslation();
  const counts = useFilterCounts();
  return (
    <ChoiceChips<CustomerFilter | 'all'>
      choices={[
        { value: 'all', label: t('search.filters.all') },
        ...CUSTOMER_FILTERS.map(value => ({
          value,
          label: t(`search.filters.${value}`),
          count: counts[value],
        })),
      ]}
      selected={filter ?? 'all'}
      onPress={value =>
        onChange(value === 'all' || value === filter ? undefined : value)
      }
    />
  );
}

// A keystroke in the box above leaves the chips alone.
export const CustomerFilters = memo(Filters);
