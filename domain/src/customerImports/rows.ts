import type { Day } from '../common/dates';
import { personNameSchema } from '../common/text';
import type { DocumentType } from '../customers/records';
import {
  customerFieldsSchema,
  MAX_CUSTOMER_NOTES,
  MAX_FLEET_SIZE,
  MAX_OTHER_PHONES,
} from '../customers/schemas';
import { excerptOf, type SheetCell } from '../imports/cells';
import {
  readRows,
  type AcceptedRow,
  type ImportSheet,
  type RowProblem,
  type SheetLayout,
} from '../imports/sheets';
import { areMonthFirst, cellDay } from './days';
import type { CustomerColumn } from './format';
import { DETAIL_COLUMNS, NO_DETAILS, readDetails } from './motorcycles';
import { RowReader, storable, type CellProblem } from './RowReader';
import type { CustomerRow } from './schemas';
import {
  documentTypeIn,
  findDocument,
  findEmails,
  findPhones,
  findPlates,
  withoutPlates,
} from './values';

export type CustomerProblem = RowProblem<
  CustomerColumn,
  | CellProblem['cause']
  | 'notesCut'
  | 'noName'
  | 'nameTooLong'
  | 'noPhoneOrPlate'
>;

export interface ReadCustomer {
  row: CustomerRow;
  /** What could not be read as its field, and is in the notes instead. */
  warnings: CustomerProblem[];
}

export interface CustomerReading {
  accepted: AcceptedRow<ReadCustomer>[];
  skipped: (CustomerProblem & { number: number })[];
}

/** What the sheet as a whole says about how to read its rows. */
interface Conventions {
  today: Day;
  isMonthFirst: boolean;
  /** The type that the documents' heading names. */
  documentType: DocumentType | null;
}

function readNameAndPlates(reader: RowReader): {
  name: string;
  plates: string[];
} {
  const name = reader.text('name') || reader.text('company');
  if (reader.hasColumn('plate')) {
    return {
      name,
      plates: reader.several('plate', findPlates, MAX_FLEET_SIZE),
    };
  }
  const { rest, plates } = withoutPlates(name);
  return {
    name: rest,
    plates: [...plates, ...withoutPlates(reader.text('model')).plates].slice(
      0,
      MAX_FLEET_SIZE,
    ),
  };
}

function readCustomer(
  reader: RowReader,
  conventions: Conventions,
): ReadCustomer | CustomerProblem {
  const { name: written, plates } = readNameAndPlates(reader);
  const name = personNameSchema.safeParse(written).data;
  if (!name) {
    return {
      cause: written ? 'nameTooLong' : 'noName',
      text: excerptOf(written),
    };
  }
  const [plate = null, ...otherPlates] = plates;
  const [phone = null, ...otherPhones] = reader.several(
    'phone',
    findPhones,
    1 + MAX_OTHER_PHONES,
  );
  if (!phone && !plate) {
    const cut = reader.problems.find(
      ({ cause }) => cause === 'shortenedByExcel',
    );
    return cut ?? { cause: 'noPhoneOrPlate', text: '' };
  }
  // With no plate or with several, nothing says which motorcycle is described.
  const isOneMotorcycle = plates.length === 1;
  if (!isOneMotorcycle) {
    DETAIL_COLUMNS.forEach(field => reader.keepAsNote(field));
  }

  const pastDay = (_: string, cell: SheetCell): Day | null => {
    const day = cellDay(cell, conventions.isMonthFirst);
    return day && day <= conventions.today ? day : null;
  };
  const type =
    reader.one('documentType', documentTypeIn) ?? conventions.documentType;
  const document = reader.one('nationalId', text => findDocument(text, type));
  const fields = {
    name,
    phone,
    otherPhones,
    documentType: document?.documentType ?? null,
    nationalId: document?.nationalId ?? null,
    email: reader.several('email', findEmails, 1)[0] ?? null,
    address: reader.one(
      'address',
      text => customerFieldsSchema.shape.address.safeParse(text).data,
    ),
    plate,
    ...(isOneMotorcycle ? readDetails(reader) : NO_DETAILS),
    otherMotorcycles: otherPlates.map(other => ({
      plate: other,
      ...NO_DETAILS,
    })),
    lastVisit: reader.one('lastVisit', pastDay),
    since: reader.one('since', pastDay),
  };

  const notes = [...reader.paragraphs('notes'), ...reader.unread].join('\n');
  const warnings: CustomerProblem[] = [...reader.problems];
  if (notes.length > MAX_CUSTOMER_NOTES) {
    warnings.push({
      cause: 'notesCut',
      text: excerptOf(notes.slice(MAX_CUSTOMER_NOTES)),
    });
  }
  return { row: { ...fields, notes: storable(notes) || null }, warnings };
}

export function readCustomerSheet(
  sheet: ImportSheet,
  layout: SheetLayout<CustomerColumn>,
  today: Day,
): CustomerReading {
  const { header, columns } = layout;
  const dayColumns = [...(columns.lastVisit ?? []), ...(columns.since ?? [])];
  const conventions: Conventions = {
    today,
    isMonthFirst: areMonthFirst(
      dayColumns.flatMap(column => sheet.rows.map(row => row.cells[column])),
    ),
    documentType: documentTypeIn(header?.cells[columns.nationalId?.[0] ?? -1]),
  };
  return readRows<ReadCustomer, CustomerColumn, CustomerProblem['cause']>(
    sheet,
    header,
    row => {
      const outcome = readCustomer(new RowReader(row, layout), conventions);
      return 'cause' in outcome
        ? outcome
        : { number: row.number, item: outcome };
    },
  );
}
