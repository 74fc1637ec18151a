import {
  bogotaDay,
  formatNationalId,
  formatPhone,
  type Customer,
} from '@guaya/domain';
import { fromByteArray } from 'base64-js';
import type { TFunction } from 'i18next';
import { loadSpreadsheetLibrary } from './spreadsheetLibrary';

export const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Each sheet's columns in order, with their widths in characters. */
const CUSTOMER_COLUMNS = {
  name: 32,
  phone: 14,
  documentType: 18,
  nationalId: 22,
  plates: 18,
  email: 28,
  address: 28,
  notes: 40,
  lastVisit: 14,
  since: 14,
};
const MOTORCYCLE_COLUMNS = {
  plate: 10,
  brand: 14,
  model: 20,
  year: 6,
  color: 12,
  km: 12,
  name: 32,
  phone: 14,
};

type ColumnName =
  keyof typeof CUSTOMER_COLUMNS | keyof typeof MOTORCYCLE_COLUMNS;
type Value = string | number | null | undefined;
type SheetRow = Partial<Record<ColumnName, Value>>;

function customerRow(customer: Customer, t: TFunction): SheetRow {
  const { documentType, lastVisitAt } = customer;
  return {
    ...customer,
    phone: formatPhone(customer.phone),
    documentType: documentType && t(`customers.documentTypes.${documentType}`),
    nationalId: documentType && formatNationalId(customer),
    plates: customer.motorcycles.map(({ plate }) => plate).join(', '),
    lastVisit: lastVisitAt && bogotaDay(lastVisitAt),
    since: bogotaDay(customer.createdAt),
  };
}

function motorcycleRows({ name, phone, motorcycles }: Customer): SheetRow[] {
  return motorcycles.map(motorcycle => ({
    ...motorcycle,
    km: motorcycle.currentKm,
    name,
    phone: formatPhone(phone),
  }));
}

/** In the Text format, `=1+1` never becomes a formula and `0045` keeps its zeros. */
function cellOf(value: Value): unknown {
  return typeof value === 'string' ? { t: 's', v: value, z: '@' } : value;
}

/** The book as an .xlsx in base64: a sheet of customers and one of motorcycles. */
export async function customerWorkbook(
  customers: Customer[],
  t: TFunction,
): Promise<string> {
  const { utils, write } = await loadSpreadsheetLibrary();
  const workbook = utils.book_new();

  function addSheet(
    title: string,
    widths: Partial<Record<ColumnName, number>>,
    rows: SheetRow[],
  ): void {
    const columns = Object.keys(widths) as ColumnName[];
    const sheet = utils.aoa_to_sheet(
      [
        columns.map(column => t(`customers.fields.${column}`)),
        ...rows.map(row => columns.map(column => cellOf(row[column]))),
      ],
      { dense: true },
    );
    sheet['!cols'] = Object.values(widths).map(wch => ({ wch }));
    utils.book_append_sheet(workbook, sheet, title);
  }

  addSheet(
    t('tabs.CustomerBook'),
    CUSTOMER_COLUMNS,
    customers.map(customer => customerRow(customer, t)),
  );
  addSheet(
    t('customers.motorcycles'),
    MOTORCYCLE_COLUMNS,
    customers.flatMap(motorcycleRows),
  );
  // The app waits for this. `compression` and SheetJS's own base64 would nearly double it.
  const bytes: Uint8Array = write(workbook, { type: 'buffer', bookSST: true });
  return fromByteArray(bytes);
}
