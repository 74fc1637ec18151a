import {
  formatNumber,
  lineAmount,
  parseNumber,
  parseQuantity,
  type InventoryItem,
  type LineKind,
  type OrderLine,
} from '@guaya/domain';
import { v4 as uuid } from 'uuid';

/** A line as the form holds it, with its numbers as typed. */
export interface LineValues extends Omit<OrderLine, 'qty' | 'unitPrice'> {
  qty: string;
  unitPrice: string;
}

export function valuesOfLine(line: OrderLine): LineValues {
  return {
    ...line,
    qty: formatNumber(line.qty),
    unitPrice: formatNumber(line.unitPrice),
  };
}

export function blankLine(kind: LineKind): LineValues {
  return {
    id: uuid(),
    kind,
    itemId: null,
    description: '',
    qty: '1',
    unitPrice: '',
    inStock: null,
  };
}

export function lineForItem(item: InventoryItem): LineValues {
  return valuesOfLine({
    id: uuid(),
    kind: 'part',
    itemId: item.id,
    description: item.name,
    qty: 1,
    unitPrice: item.price,
    inStock: item.qty,
  });
}

/** Zero until both numbers can be read. */
export function typedAmount({ qty, unitPrice }: LineValues): number {
  return lineAmount({
    qty: parseQuantity(qty.trim()) ?? 0,
    unitPrice: parseNumber(unitPrice) ?? 0,
  });
}
