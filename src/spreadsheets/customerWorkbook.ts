import {
  bogotaDay,
  formatNationalId,
  formatPhone,
  type Customer,
  type CustomerMotorcycle,
  type MotorcycleWithCustomer,
} from '@guaya/domain';
import { fromByteArray } from 'base64-js';
import type { TFunction } from 'i18next';
import { loadSpreadsheetLibrary } from './library';

export const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

type Value = string | number | null;

interface Column<Row> {
  heading: string;
  /** In characters. */
  width: number;
  valueIn(row: Row): Value;
}

/** A column for every field, or null for one that is left out on purpose. */
type Columns<Exported, Row> = Record<keyof Exported, Column<Row> | null>;

function column<Row>(
  heading: string,
  width: number,
  valueIn: (row: Row) => Value,
): Column<Row> {
  return { heading, width, valueIn };
}

function customerColumns(t: TFunction): Columns<Customer, Customer> {
  return {
    id: null,
    name: column(t('customers.fields.name'), 32, ({ name }) => name),
    phone: column(
      t('customers.fields.phone'),
      14,
      ({ phone }) => phone && formatPhone(phone),
    ),
    documentType: column(
      t('customers.fields.documentType'),
      18,
      ({ documentType }) =>
        documentType && t(`customers.documentTypes.${documentType}`),
    ),
    nationalId: column(
      t('customers.fields.nationalId'),
      22,
      customer => customer.documentType && formatNationalId(customer),
    ),
    motorcycles: column(t('customers.fields.plates'), 18, ({ motorcycles }) =>
      motorcycles.map(({ plate }) => plate).join(', '),
    ),
    email: column(t('customers.fields.email'), 28, ({ email }) => email),
    address: column(
      t('customers.fields.address'),
      28,
      ({ address }) => address,
    ),
    notes: column(t('customers.fields.notes'), 40, ({ notes }) => notes),
    lastVisitAt: column(
      t('customers.fields.lastVisit'),
      14,
      ({ lastVisitAt }) => lastVisitAt && bogotaDay(lastVisitAt),
    ),
    appointmentTimes: null,
    createdAt: column(t('customers.fields.since'), 14, ({ createdAt }) =>
      bogotaDay(createdAt),
    ),
    otherPhones: column(
      t('customers.fields.otherPhones'),
      28,
      ({ otherPhones }) => otherPhones.map(formatPhone).join(' / ') || null,
    ),
    version: null,
  };
}

function motorcycleColumns(
  t: TFunction,
): Columns<
  CustomerMotorcycle & Pick<Customer, 'name' | 'phone'>,
  MotorcycleWithCustomer
> {
  return {
    id: null,
    plate: column(t('customers.fields.plate'), 10, row => row.motorcycle.plate),
    brand: column(t('customers.fields.brand'), 14, row => row.motorcycle.brand),
    model: column(t('customers.fields.model'), 20, row => row.motorcycle.model),
    year: column(t('customers.fields.year'), 6, row => row.motorcycle.year),
    color: column(t('customers.fields.color'), 12, row => row.motorcycle.color),
    currentKm: column(
      t('customers.fields.km'),
      12,
      row => row.motorcycle.currentKm,
    ),
    nfcTagId: null,
    linked: null,
    orderStatus: null,
    version: null,
    name: column(t('customers.fields.name'), 32, row => row.customer.name),
    phone: column(
      t('customers.fields.phone'),
      14,
      row => row.customer.phone && formatPhone(row.customer.phone),
    ),
  };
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

  function addSheet<Row>(
    title: string,
    byField: Record<string, Column<Row> | null>,
    rows: Row[],
  ): void {
    const columns = Object.values(byField).filter(shown => shown !== null);
    const sheet = utils.aoa_to_sheet(
      [
        columns.map(({ heading }) => heading),
        ...rows.map(row => columns.map(({ valueIn }) => cellOf(valueIn(row)))),
      ],
      { dense: true },
    );
    sheet['!cols'] = columns.map(({ width }) => ({ wch: width }));
    utils.book_append_sheet(workbook, sheet, title);
  }

  addSheet(t('tabs.CustomerBook'), customerColumns(t), customers);
  addSheet(
    t('customers.motorcycles'),
    motorcycleColumns(t),
    customers.flatMap(customer =>
      customer.motorcycles.map(motorcycle => ({ customer, motorcycle })),
    ),
  );
  // The app waits for this. `compression` and SheetJS's own base64 would nearly double it.
  const bytes: Uint8Array = write(workbook, { type: 'buffer', bookSST: true });
  return fromByteArray(bytes);
}
