import { ChoiceChips } from '@components';
import type { Dashboard } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  groupOf,
  VIEW_GROUPS,
  type OrderView,
  type ViewGroup,
} from './orderViews';

const GROUPS = Object.keys(VIEW_GROUPS) as ViewGroup[];

interface OrderFiltersProps {
  view: OrderView;
  figures: Dashboard | undefined;
  onChange(view: OrderView): void;
}

export function OrderFilters({
  view,
  figures,
  onChange,
}: OrderFiltersProps): ReactNode {
  const { t } = useTranslation();
  const group = groupOf(view);
  const views = VIEW_GROUPS[group];
  const counts: Partial<Record<OrderView, number>> = {
    open: figures?.openOrders,
    ...figures?.openByStatus,
  };
  return (
    <>
      <ChoiceChips
        choices={GROUPS.map(value => ({
          value,
          label: t(`orders.groups.${value}`),
        }))}
        selected={group}
        onPress={onChange}
      />
      {views.length > 1 && (
        <ChoiceChips
          key={group}
          choices={views.map(value => ({
            value,
            label: t(`orders.views.${value}`),
            count:
              figures && group === 'open' ? (counts[value] ?? 0) : undefined,
          }))}
          selected={view}
          onPress={onChange}
        />
      )}
    </>
  );
}
