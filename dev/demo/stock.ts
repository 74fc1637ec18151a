import type { InventoryItem } from '@guaya/domain';
import type { Actor } from '../server/Actor';

type Part = [sku: string, name: string, qty: number, price: number];

const PARTS: Part[] = [
  ['ACE-20W50', 'Aceite 20W50 mineral, litro', 60, 32_000],
  ['ACE-10W40', 'Aceite 10W40 semisintético, litro', 18.5, 46_000],
  ['FIL-ACE', 'Filtro de aceite', 45, 14_000],
  ['FIL-AIRE', 'Filtro de aire', 40, 26_000],
  ['BUJ-C7', 'Bujía C7HSA', 42, 12_000],
  ['PAS-DEL', 'Pastillas de freno delanteras', 35, 38_000],
  ['KIT-428', 'Kit de arrastre 428', 30, 125_000],
  ['GUA-EMB', 'Guaya de embrague', 30, 15_000],
  ['GUA-ACE', 'Guaya de acelerador', 3, 16_000],
  ['BAT-YTX5', 'Batería YTX5L', 2, 135_000],
  ['LLA-9090', 'Llanta 90/90-17', 6, 168_000],
  ['BOM-H4', 'Bombillo H4', 0, 18_000],
];

export async function addStock(admin: Actor): Promise<InventoryItem[]> {
  const supplier = await admin.post<{ id: string }>('/suppliers', {
    name: 'Repuestos La Corona',
    phone: '6015550120',
    contact: 'Nubia Rojas',
  });
  return Promise.all(
    PARTS.map(([sku, name, qty, price]) =>
      admin.post<InventoryItem>('/inventory', {
        sku,
        name,
        qty,
        minQty: 3,
        cost: Math.round(price * 0.7),
        price,
        supplierId: supplier.id,
      }),
    ),
  );
}
