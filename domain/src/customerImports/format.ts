import { readBrandAndLine } from '../customers/brandAndLine';
import { knownBrand } from '../customers/brands';
import { cellNumber, cellText, type SheetCell } from '../imports/cells';
import {
  mostly,
  type ColumnGuess,
  type ColumnSample,
  type ColumnTest,
  type SheetFormat,
} from '../imports/columns';
import type { ImportColumns } from '../imports/sheets';
import { cellDay } from './days';
import { CUSTOMER_IMPORT_LIMITS } from './schemas';
import {
  findDocument,
  findPhones,
  findPlates,
  meansNothing,
  withoutPlates,
} from './values';

const FIELDS = [
  'name',
  'phone',
  'plate',
  'brand',
  'model',
  'nationalId',
  'documentType',
  'email',
  'address',
  'notes',
  'year',
  'color',
  'currentKm',
  'lastVisit',
  'since',
  'company',
] as const;
export type CustomerColumn = (typeof FIELDS)[number];

const PHONE =
  /\b(tel|tels|telf|tlf|telefonos?|cel|celular(es)?|movil|whats ?app|wpp|fijo|(tele|cell)?phones?|mobile|cell)\b/;
const EMAIL = /\b(correos?|e? ?mails?)\b/;
const NOTES = /^(notas?|obs|observacion(es)?|comentarios?|notes?|comments?)\b/;

/** Other people, other dates, and what Google Contacts keeps beside a value. */
const OTHER_HEADINGS = [
  /\d (label|type)$|\b(phonetic|yomi|prefix|suffix)\b/,
  /\b(mecanico|tecnico|vendedor|asesor|proveedor|emergencia|mechanic|emergency)\b/,
  /\b(nacimiento|cumpleanos|birth\w*|proxim[oa]|next|venc\w+|soat|tecno\w*)\b/,
  /\b(motor|chasis|vin|cilindra\w+|factura|invoice|valor|precio|total|saldo)\b/,
  /^nombre (de la |del )?(moto|producto|repuesto|servicio)$/,
];

const HEADINGS: [CustomerColumn, RegExp][] = [
  ['documentType', /^tipo (de )?(doc|id)\w*|^(document|id) type$|^t ?d$/],
  ['nationalId', /\b(cedula|c ?c|nit|identificacion|national id|id number)\b/],
  ['nationalId', /\b(documento|doc|document)\b/],
  ['email', EMAIL],
  ['phone', /\b(cel|celular(es)?|movil|mobile|cell)\b/],
  ['phone', PHONE],
  ['plate', /\b(placas?|matricula|plates?)\b/],
  ['address', /^(dir|direccion|domicilio|address)\b/],
  ['notes', NOTES],
  ['brand', /^(marca|brand|make)\b/],
  ['year', /^(modelo? )?(ano|anio|year)\b/],
  ['model', /^(linea|line|referencia)\b/],
  // In Colombia "modelo" is as often the year as the line.
  ['model', /^(modelo|model)\b/],
  ['year', /^(modelo|model)\b/],
  ['model', /^(tipo de )?(moto|motocicleta|vehiculo|motorcycle|vehicle|bike)$/],
  ['brand', /^(moto|motocicleta|vehiculo|motorcycle|vehicle|bike)$/],
  ['color', /^colou?r\b/],
  ['currentKm', /\b(kms?|kilometraje|kilometros|mileage|odometer|odometro)\b/],
  ['since', /\b(desde|since|created)\b|^fecha (de )?(registro|creacion|alta)$/],
  [
    'lastVisit',
    /\b(ult|ultim[oa]|last) (visita?|servicio|service|ingreso|fecha|compra|revision|mantenimiento)\b/,
  ],
  ['lastVisit', /^(fecha|date|visita?)\b/],
  ['name', /^(first name|given name|primer nombre|nombre ?s|nombre 1)$/],
  [
    'name',
    /^(nombres?|apellidos? (y )?nombres?|((full|customer|client|display|contact) )?name)\b/,
  ],
  [
    'name',
    /^(clientes?|propietario|dueno|titular|tercero|customer|client|owner)$|^razon social\b/,
  ],
  [
    'company',
    /^(razon social|empresa|company( name)?|organi[sz]ation( 1)?( name)?)$/,
  ],
];

const FURTHER_HEADINGS: [CustomerColumn, RegExp][] = [
  [
    'name',
    /^(middle name|additional name|segundo nombre|otros nombres|nombre 2)$/,
  ],
  [
    'name',
    /^(last name|family name|surnames?|primer apellido|apellido ?[s1]?( del? cliente| cliente)?)$/,
  ],
  ['name', /^(segundo apellido|apellido 2)$/],
  ['phone', PHONE],
  ['plate', /^(placa|plate) \d$/],
  ['email', EMAIL],
  ['notes', NOTES],
];

/** Leaves out the cells that say "no tiene". */
function mostlyText(test: (text: string) => unknown): ColumnTest {
  return cells =>
    mostly(cell => Boolean(test(cellText(cell))))(
      cells.filter(cell => !meansNothing(cellText(cell))),
    );
}

const areNames = mostlyText(
  text => /\p{L}{2}/u.test(text) && !text.includes('@'),
);
const arePhones = mostlyText(text => findPhones(text).values[0]);
const areEmails = mostlyText(text => text.includes('@'));
const areYears = mostlyText(text => /^(19|20|2[.,]0)\d\d([.,]0+)?$/.test(text));
const areDocuments = mostlyText(text => findDocument(text, null));
const areMotorcycles = mostlyText(text => readBrandAndLine(text).brand);
const areDays = mostly(
  cell =>
    cellNumber(cell) === null &&
    (cellDay(cell) ?? cellDay(cell, true)) !== null,
);

/** `NKD 125` has the form of a car's plate, so some must have a motorcycle's. */
function arePlates(cells: SheetCell[]): boolean {
  return (
    mostlyText(text => findPlates(text).isWhole)(cells) &&
    cells.some(cell => withoutPlates(cellText(cell)).plates.length > 0)
  );
}

function byValues(
  unexplained: ColumnSample[],
  found: ImportColumns<CustomerColumn>,
): ColumnGuess<CustomerColumn>[] {
  const guesses: ColumnGuess<CustomerColumn>[] = [];
  const isFound = (field: CustomerColumn): boolean =>
    field in found || guesses.some(([guessed]) => guessed === field);

  function fieldOf({
    heading,
    cells,
  }: ColumnSample): CustomerColumn | undefined {
    const signs: [CustomerColumn, boolean][] = [
      ['email', areEmails(cells)],
      ['plate', arePlates(cells)],
      ['phone', arePhones(cells)],
      ['brand', mostlyText(knownBrand)(cells)],
      ['model', areMotorcycles(cells)],
      ['name', !isFound('name') && areNames(cells) && !areDays(cells)],
      // Under an unknown heading, a number or a date is more likely something else.
      ['lastVisit', !heading && areDays(cells)],
      ['year', !heading && areYears(cells)],
      [
        'nationalId',
        !heading && mostlyText(text => /^(\d\.?){7,10}$/.test(text))(cells),
      ],
    ];
    return signs.find(([, isShown]) => isShown)?.[0];
  }

  for (const sample of unexplained) {
    const field = fieldOf(sample);
    if (field) {
      guesses.push([field, sample]);
    }
  }
  return guesses;
}

export const CUSTOMER_SHEET: SheetFormat<CustomerColumn> = {
  limits: CUSTOMER_IMPORT_LIMITS,
  fields: [...FIELDS],
  nameFields: ['name', 'company'],
  headings: HEADINGS,
  furtherHeadings: FURTHER_HEADINGS,
  otherHeadings: OTHER_HEADINGS,
  holds: {
    name: areNames,
    phone: mostlyText(text => /\d{3}/.test(text)),
    nationalId: areDocuments,
    email: areEmails,
    model: cells => !areYears(cells),
    year: areYears,
  },
  isValue: cell => /\d\d|@/.test(cellText(cell)),
  byValues,
};
