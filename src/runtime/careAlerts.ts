import {
  bogotaDay,
  mostPressingCare,
  planCareAlerts,
  type CareAlert,
  type Motorcycle,
} from '@guaya/domain';
import { careDueWords } from '@i18n/care';
import type { Runtime } from './Runtime';

const ALERTS_KEY = 'careAlerts';

// A phone holds some 50 scheduled notifications, and appointments need a share.
const MAX_PLANNED = 24;

interface GarageAlert extends CareAlert {
  motorcycleId: string;
  plate: string;
}

function idOf({ motorcycleId, at }: GarageAlert): string {
  return `motorcycle:${motorcycleId}:${bogotaDay(at)}`;
}

function schedule(
  { device, translator: { t } }: Runtime,
  alert: GarageAlert,
): Promise<void> {
  const { plate, at, due } = alert;
  const state = due.length > 0 ? mostPressingCare(due).state : 'ok';
  const lines = due.map(
    reminder =>
      `${t(`motorcycles.types.${reminder.type}`)} · ${careDueWords(t, reminder)}`,
  );
  return device.notifier.schedule(
    idOf(alert),
    new Date(at),
    t(`motorcycles.alerts.${state}`, { plate }),
    lines.join('\n') || t('motorcycles.alerts.nothingDue'),
  );
}

/** Each motorcycle's last alert whose time has come, and the soonest still to show. */
function planGarage(
  motorcycles: Motorcycle[],
  before: GarageAlert[],
  now: Date,
): { shown: GarageAlert[]; planned: GarageAlert[] } {
  const shown: GarageAlert[] = [];
  const planned: GarageAlert[] = [];
  for (const motorcycle of motorcycles) {
    const { id: motorcycleId, plate } = motorcycle;
    const lastShown = before
      .filter(
        alert =>
          alert.motorcycleId === motorcycleId && new Date(alert.at) <= now,
      )
      .pop();
    if (lastShown) {
      shown.push(lastShown);
    }
    for (const alert of planCareAlerts(motorcycle, lastShown, now)) {
      planned.push({ ...alert, motorcycleId, plate });
    }
  }
  planned.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return { shown, planned: planned.slice(0, MAX_PLANNED) };
}

/** False until this sign-in has had a motorcycle to notify about. */
export async function hasCareAlerts({ userData }: Runtime): Promise<boolean> {
  return Boolean((await userData.read<GarageAlert[]>(ALERTS_KEY))?.length);
}

/**
 * Makes the phone's notifications match the garage. What was scheduled is
 * stored, which is how a later run knows what has been shown meanwhile.
 */
export async function scheduleCareAlerts(
  runtime: Runtime,
  motorcycles: Motorcycle[],
): Promise<void> {
  const { account, device, userData, store } = runtime;
  const before = (await userData.read<GarageAlert[]>(ALERTS_KEY)) ?? [];
  if (!account.user) {
    return;
  }
  const { shown, planned } = planGarage(motorcycles, before, new Date());
  const wanted = store.getState().preferences.notifications ? planned : [];
  const after = [...shown, ...wanted];

  const keptIds = after.map(idOf);
  for (const id of before.map(idOf).filter(old => !keptIds.includes(old))) {
    await device.notifier.cancel(id);
  }
  for (const alert of wanted) {
    await schedule(runtime, alert);
  }
  await userData.write(ALERTS_KEY, after);
}
