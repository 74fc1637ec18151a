import { bogotaInstant, plusDays, type InventoryItem } from '@guaya/domain';
import { JOBS, OIL_CHANGE, type Job } from './jobs';
import { DEMO_LOGINS, openAccount } from './logins';
import type { Scene } from './scene';
import { addStock } from './stock';

const PAST_DAYS = 30;
const TODAYS_STATUSES = [
  'delivered',
  'delivered',
  'ready',
  'waitingParts',
  'inProgress',
  'inProgress',
  'diagnosing',
];

async function hireMechanic({ admin }: Scene): Promise<string | undefined> {
  const { code } = await admin.post<{ code: string }>('/team/invites');
  const mechanic = await openAccount(admin.url, {
    code,
    name: 'Wilmer Cano',
    email: DEMO_LOGINS.mechanic,
    phone: '3125550188',
  });
  return mechanic.signedIn?.user.id;
}

function linesOf(job: Job, stock: InventoryItem[]): object[] {
  const parts = stock.filter(({ sku }) => job.skus.includes(sku ?? ''));
  return [
    {
      kind: 'labor',
      description: job.labor,
      qty: 1,
      unitPrice: job.laborPrice,
    },
    ...parts.map(({ id, name, price }) => ({
      kind: 'part',
      itemId: id,
      description: name,
      qty: 1,
      unitPrice: price,
    })),
  ];
}

/** Stock, a mechanic, a month of delivered orders and today's work. */
export async function addOrders(scene: Scene): Promise<void> {
  const { admin, customers, random, today } = scene;
  const stock = await addStock(admin);
  const mechanicId = await hireMechanic(scene);

  async function addOrder(status: string): Promise<void> {
    const { id: customerId, motorcycles } = random.pick(customers);
    const motorcycle = random.pick(motorcycles);
    const job = random.pickCommon(JOBS);
    const { id } = await admin.post<{ id: string }>('/orders', {
      customerId,
      motorcycleId: motorcycle.id,
      mechanicId: random.chance(0.7) ? mechanicId : null,
      kmIn: motorcycle.currentKm,
      complaint: job.complaint,
      isOilChange: job === OIL_CHANGE,
      lines: linesOf(job, stock),
    });
    await admin.post(`/orders/${id}/status`, { status });
  }

  for (let daysAgo = PAST_DAYS; daysAgo > 0; daysAgo--) {
    scene.travelTo(bogotaInstant(plusDays(today, -daysAgo), '11:00'));
    await addOrder('delivered');
  }
  scene.travelTo();
  for (const status of TODAYS_STATUSES) {
    await addOrder(status);
  }
}
