import {
  formatNumber,
  withKnownStock,
  type OrderFields,
  type OrderLine,
} from '@guaya/domain';
import { valuesOfLine } from './lineValues';

/** What a form shows for an order. `stocked` are lines that know their item's stock. */
export function orderValues(
  { kmIn, deposit, lines = [], ...order }: Partial<OrderFields>,
  stocked: OrderLine[] = [],
): object {
  return {
    kmIn: kmIn === undefined ? '' : formatNumber(kmIn),
    complaint: order.complaint ?? '',
    isOilChange: order.isOilChange ?? false,
    lines: withKnownStock(lines, stocked).map(valuesOfLine),
    deposit: deposit ? formatNumber(deposit) : '',
    promisedOn: order.promisedOn ?? '',
  };
}
