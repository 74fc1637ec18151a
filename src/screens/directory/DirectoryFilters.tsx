import { ChoiceChips } from '@components';
import {
  COMMON_SERVICES,
  type CommonService,
  type DirectorySearch,
} from '@guaya/domain';
import { useServiceLabel } from '@hooks/workshops/useWorkshopLabels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type Filters = Pick<DirectorySearch, 'service' | 'openNow'>;

interface FilterProps {
  filters: Filters;
  onFilter(filters: Filters): void;
}

export function DirectoryFilters({
  filters,
  onFilter,
}: FilterProps): ReactNode {
  const { t } = useTranslation();
  const serviceLabel = useServiceLabel();
  const { service, openNow } = filters;

  function toggle(choice: CommonService | 'openNow'): void {
    onFilter(
      choice === 'openNow'
        ? { service, openNow: openNow ? undefined : true }
        : { openNow, service: choice === service ? undefined : choice },
    );
  }

  const choices = [
    { value: 'openNow' as const, label: t('directory.openNow') },
    ...COMMON_SERVICES.map(value => ({ value, label: serviceLabel(value) })),
  ];
  return (
    <ChoiceChips
      choices={choices}
      selected={choices
        .map(({ value }) => value)
        .filter(value => (value === 'openNow' ? openNow : value === service))}
      onPress={toggle}
    />
  );
}
