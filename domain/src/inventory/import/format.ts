import { cellNumber, cellText, type SheetCell } from '../../imports/cells';
import {
  mostly,
  type ColumnGuess,
  type ColumnSample,
  type SheetFormat,
} from '../../imports/columns';
import type { ImportColumns } from '../../imports/sheets';
import { IMPORT_FIELDS, IMPORT_LIMITS, type ImportField } from './schemas';

// Few shelves hold this many of a part, and few parts cost less.
const LOWEST_USUAL_PRICE = 500;

/** Sums, dates, rates and units that share a word with a field: "Valor total". */
const OTHER_HEADINGS = [
  /\b(valor|vl?r|precio|costo) (total|(del )?inventario)/,
  /\btotal (cost|price|value|venta)|\b(stock|inventory) value/,
  /\b(fecha|date|max\w*|vendid\w+|sold)\b/,
  /\b(margen|margin|utilidad|descuento|discount)\b|^((valor|vl?r) )?iva\b/,
  /^(unidad|cantidad)\b.* (venta|compra)$/,
];

/** Surest first: a field takes the first free column that one of its lines fits. */
const HEADINGS: [ImportField, RegExp][] = [
  ['sku', /\bsku\b/],
  ['sku', /^(cod|codigo|(item |product )?code)\b(?!.*(barra|proveedor|\d))/],
  ['cost', /\b(costos?|coste|cost)\b/],
  ['cost', /\b(compra|purchase)\b|^precio (del? )?proveedor|^supplier price/],
  ['price', /\b(venta|pvp|p v p|publico|detal|sales?|selling|retail)\b/],
  ['price', /\b(precios?|price)\b/],
  ['price', /^(valor|vl?r|[pv] unit\w*)\b|^\$$/],
  ['minQty', /\b(min|minim[oa]s?|minimum|reorden|reorder)\b/],
  ['qty', /^(existencias?|stock|saldo|cantidad|inventario) (actual|final)\b/],
  ['qty', /\b(cant|cantidad(es)?|existencias?|stock|qty|quantity|on hand)\b/],
  ['qty', /^(saldo|disponibles?|unidades|units|inventario|inventory)\b/],
  [
    'supplier',
    /^(nombre (del? )?)?proveedor(es)?$|^(supplier|vendor)( name)?$/,
  ],
  ['name', /^(nombre|((item|product|part) )?name)\b\D*$/],
  ['name', /^(productos?|repuestos?|product|part)$/],
  ['name', /^(descripcion|(item |product )?description|detalle)\b\D*$/],
  ['name', /^(articulos?|item)$/],
  ['sku', /^(ref|referencia|reference|(part|item) (number|no))$/],
  ['name', /^referencia$/],
  ['sku', /^(cod\w* (de )?barras?|barcode|ean)$/],
];

function isNumber(cell: SheetCell): boolean {
  return cellNumber(cell) !== null;
}

const areNumbers = mostly(isNumber);

/** Programs fill an amount that nobody uses with zeros. */
function areAmounts(cells: SheetCell[]): boolean {
  return areNumbers(cells) && cells.some(cellNumber);
}

function areDistinct(cells: SheetCell[]): boolean {
  return new Set(cells.map(cellText)).size > cells.length / 2;
}

function areRowNumbers(cells: SheetCell[]): boolean {
  return [0, 1].some(first =>
    mostly((cell, place) => cellText(cell) === `${first + place}`)(cells),
  );
}

function letterCount({ cells }: ColumnSample): number {
  return cells
    .map(cellText)
    .join('')
    .replace(/[^a-z]/gi, '').length;
}

const arePrices = mostly(cell => (cellNumber(cell) ?? 0) >= LOWEST_USUAL_PRICE);

/** Expects the usual order: SKU, name, figures. */
function byValues(
  unexplained: ColumnSample[],
  found: ImportColumns<ImportField>,
): ColumnGuess<ImportField>[] {
  // Beside known headings an unknown one is something else: a weight is no stock.
  const samples =
    Object.keys(found).length > 0
      ? unexplained.filter(({ heading }) => !heading)
      : unexplained;
  const [wordiest] = samples
    .filter(({ cells }) => !areNumbers(cells))
    .sort((a, b) => letterCount(b) - letterCount(a));
  const nameColumn = found.name?.[0] ?? wordiest?.index ?? 0;
  const sku = samples.find(
    ({ index, cells }) =>
      index < nameColumn && areDistinct(cells) && !areRowNumbers(cells),
  );
  const figures = samples.filter(
    ({ index, cells }) => index > nameColumn && areNumbers(cells),
  );
  const amounts = figures.filter(({ cells }) => arePrices(cells));
  const [qty, minQty] = figures.filter(figure => !amounts.includes(figure));
  const [cost, price] = amounts.length > 1 ? amounts : [undefined, amounts[0]];
  return [
    ['name', wordiest],
    ['sku', sku],
    ['qty', qty],
    ['minQty', minQty],
    ['cost', cost],
    ['price', price],
  ];
}

export const ITEM_SHEET: SheetFormat<ImportField> = {
  limits: IMPORT_LIMITS,
  fields: IMPORT_FIELDS,
  nameFields: ['name'],
  headings: HEADINGS,
  furtherHeadings: [],
  otherHeadings: OTHER_HEADINGS,
  holds: {
    name: cells => !areNumbers(cells),
    sku: areDistinct,
    qty: areNumbers,
    minQty: areNumbers,
    cost: areAmounts,
    price: areAmounts,
  },
  isValue: isNumber,
  byValues,
};
