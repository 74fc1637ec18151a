import {
  bogotaDay,
  formatNationalId,
  formatPhone,
  type Customer,
  type CustomerMotorcycle,
  type MotorcycleWithCustomer,
} from '@guaya/domain';
import type { TFunction } from 'i18next';
import type { WrittenCell, WrittenSheet } from './writing';

interface Column<Row> {
  heading: string;
  /** In characters. */
  width: number;
  valueIn(row: Row): WrittenCell;
}

/** A column for every field, or null for one that is left out on purpose. */
type Columns<Exported, Row> = Record<keyof Exported, Column<Row> | null>;

function column<Row>(
  heading: string,
  width: number,
  valueIn: (row: Row) => WrittenCell,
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

function sheetOf<Row>(
  title: string,
  byField: Record<string, Column<Row> | null>,
  rows: Row[],
): WrittenSheet {
  const columns = Object.values(byField).filter(shown => shown !== null);
  return {
    title,
    rows: [
      columns.map(({ heading }) => heading),
      ...rows.map(row => columns.map(({ valueIn }) => valueIn(row))),
    ],
    widths: columns.map(({ width }) => width),
  };
}

/** The book as a sheet of customers and one of motorcycles, which the import reads back. */
export function customerWorkbook(
  customers: Customer[],
  t: TFunction,
): WrittenSheet[] {
  return [
    sheetOf(t('tabs.CustomerBook'), customerColumns(t), customers),
    sheetOf(
      t('customers.motorcycles'),
      motorcycleColumns(t),
      customers.flatMap(customer =>
        customer.motorcycles.map(motorcycle => ({ customer, motorcycle })),
      ),
    ),
  ];
}
