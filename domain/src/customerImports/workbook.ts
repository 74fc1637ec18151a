import type { Day } from '../common/dates';
import { tidyPlate } from '../common/plates';
import type { CustomerMotorcycleFields } from '../customers/schemas';
import { guessLayout } from '../imports/layout';
import {
  rowsUnder,
  type ImportSheet,
  type SheetLayout,
} from '../imports/sheets';
import { CUSTOMER_SHEET, type CustomerColumn } from './format';
import { DETAIL_COLUMNS, readDetails } from './motorcycles';
import { RowReader } from './RowReader';
import { readCustomerSheet, type CustomerReading } from './rows';
import type { CustomerRow } from './schemas';

type MotorcyclesByPlate = Map<string | null, CustomerMotorcycleFields>;

function describesMotorcycles({
  columns,
}: SheetLayout<CustomerColumn>): boolean {
  return ['plate', ...DETAIL_COLUMNS].every(field => field in columns);
}

function motorcyclesIn(sheet: ImportSheet): CustomerMotorcycleFields[] {
  const layout = guessLayout(sheet, CUSTOMER_SHEET);
  if (!describesMotorcycles(layout)) {
    return [];
  }
  return rowsUnder(layout.header, sheet).map(row => {
    const reader = new RowReader(row, layout);
    return { plate: tidyPlate(reader.text('plate')), ...readDetails(reader) };
  });
}

function withDetails(
  row: CustomerRow,
  byPlate: MotorcyclesByPlate,
): CustomerRow {
  return {
    ...row,
    ...byPlate.get(row.plate),
    otherMotorcycles: row.otherMotorcycles.map(
      other => byPlate.get(other.plate) ?? other,
    ),
  };
}

/**
 * Reads one sheet of a file. Where it lists bare plates and another sheet
 * describes them, as in Guaya's own export, the two are joined.
 */
export function readCustomerWorkbook(
  sheets: ImportSheet[],
  {
    sheet,
    layout,
  }: { sheet: ImportSheet; layout: SheetLayout<CustomerColumn> },
  today: Day,
): CustomerReading {
  const reading = readCustomerSheet(sheet, layout, today);
  if (DETAIL_COLUMNS.some(field => field in layout.columns)) {
    return reading;
  }
  const described = sheets
    .filter(other => other !== sheet)
    .flatMap(motorcyclesIn);
  const byPlate: MotorcyclesByPlate = new Map(
    described.map(motorcycle => [motorcycle.plate, motorcycle]),
  );
  for (const { item } of reading.accepted) {
    item.row = withDetails(item.row, byPlate);
  }
  return reading;
}
