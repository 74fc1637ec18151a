import {
  bogotaInstant,
  plusDays,
  type Appointment,
  type ItemsPage,
} from '@guaya/domain';
import { JOBS } from './jobs';
import type { Scene } from './scene';

const DAYS_AROUND = 3;

/** The starts of the free slots on these days, counted from today. */
export async function freeSlots(
  { admin, workshopId, today }: Scene,
  firstDay: number,
  lastDay: number,
): Promise<string[]> {
  const starts: string[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const { items } = await admin.get<ItemsPage<{ start: string }>>(
      `/workshops/${workshopId}/slots?date=${plusDays(today, day)}`,
    );
    starts.push(...items.map(({ start }) => start));
  }
  return starts;
}

/** A week of customers booked at the counter. Those whose time has passed came. */
export async function addAgenda(scene: Scene): Promise<void> {
  const { admin, customers, random, today } = scene;
  scene.travelTo(bogotaInstant(plusDays(today, -DAYS_AROUND)));
  const starts = await freeSlots(scene, -DAYS_AROUND, DAYS_AROUND);

  const booked: Appointment[] = [];
  for (const start of starts.filter(() => random.chance(0.3))) {
    const { id, motorcycles } = random.pick(customers);
    booked.push(
      await admin.post('/agenda', {
        customerId: id,
        motorcycleId: random.pick(motorcycles).id,
        start,
        reason: random.pickCommon(JOBS).complaint,
      }),
    );
  }

  scene.travelTo();
  for (const { id, start } of booked) {
    if (new Date(start) < new Date()) {
      await admin.post(`/appointments/${id}/done`);
    }
  }
}
