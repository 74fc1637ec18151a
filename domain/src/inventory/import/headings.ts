import { foldText } from '../../common';
import type { ImportField } from './schemas';
import { cellText, type ImportColumns, type SheetCell } from './sheets';

const LONGEST_HEADING = 60;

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
  ['price', /^(valor|vl?r|[pv] unit\w*)\b/],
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

/** `Stock\nMÍNIMO`, `stock_minimo` and `stockMinimo` as `stock minimo`. */
function wordsOf(heading: SheetCell): string {
  return foldText(cellText(heading).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** The fields that a row names, in Spanish or English. */
export function columnsByHeading(cells: SheetCell[]): ImportColumns {
  const free = Array.from(cells, wordsOf).map(words =>
    words.length > LONGEST_HEADING ||
    OTHER_HEADINGS.some(other => other.test(words))
      ? ''
      : words,
  );
  const columns: ImportColumns = {};
  for (const [field, pattern] of HEADINGS) {
    const column = free.findIndex(words => pattern.test(words));
    if (column >= 0 && columns[field] === undefined) {
      columns[field] = column;
      free[column] = '';
    }
  }
  return columns;
}
