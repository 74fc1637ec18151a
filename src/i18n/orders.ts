import { UNNUMBERED, type Order } from '@guaya/domain';
import type { TFunction } from 'i18next';

export function orderTitle(
  t: TFunction,
  { number }: Pick<Order, 'number'>,
): string {
  return number === UNNUMBERED
    ? t('orders.unnumbered')
    : t('orders.numbered', { number });
}

export function mechanicLabel(
  t: TFunction,
  { mechanicName: name, isMechanicDeactivated }: Order,
): string {
  if (!name) {
    return t('orders.unassigned');
  }
  return isMechanicDeactivated
    ? t('orders.deactivatedMechanic', { name })
    : name;
}
