import { item } from '../bodies';
import { ofAnyWorkshop, route, STOREROOM } from '../route';

// prettier-ignore
export const importsRows = [
  route('POST /inventory/import/preview', ofAnyWorkshop(STOREROOM), () => ({ body: { rows: [item] } })),
  route('POST /inventory/import', ofAnyWorkshop(STOREROOM), () => ({ body: { rows: [{ ...item, supplier: 'La Corona' }] } })),
];
