import {
  bogotaDay,
  mostPressingCare,
  planCareAlerts,
  type CareAlert,
  type Motorcycle,
} from '@guaya/domain';
import { careDueWords } from '@i18n/care';
import { motorcycleCalls } from '@services/motorcycles.service';
import { oneAtATime } from './oneAtATime';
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

/** Each motorcycle's last alert whose time has come. */
function lastShownOf(alerts: GarageAlert[], now: Date): GarageAlert[] {
  const past = alerts.filter(({ at }) => new Date(at) <= now);
  return [...new Map(past.map(alert => [alert.motorcycleId, alert])).values()];
}

/** The soonest alerts still to show. */
function planGarage(
  motorcycles: Motorcycle[],
  shown: GarageAlert[],
  now: Date,
): GarageAlert[] {
  return motorcycles
    .flatMap(motorcycle => {
      const { id: motorcycleId, plate } = motorcycle;
      const lastShown = shown.find(
        alert => alert.motorcycleId === motorcycleId,
      );
      const alerts = planCareAlerts(motorcycle, lastShown, now);
      return alerts.map(alert => ({ ...alert, motorcycleId, plate }));
    })
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(0, MAX_PLANNED);
}

/** Or a check made just after midnight would show the morning's alert at once. */
function keepingItsHour(
  alert: GarageAlert,
  before: GarageAlert[],
): GarageAlert {
  const { at } = before.find(old => idOf(old) === idOf(alert)) ?? alert;
  return { ...alert, at };
}

// The garage comes from the server, never the cache, which can be older than
// what a background check has seen.
async function replaceAlerts(
  runtime: Runtime,
  beforeFirstAlert?: () => Promise<void>,
): Promise<void> {
  const { client, device, userData, store } = runtime;
  const motorcycles = store.getState().preferences.notifications
    ? (await client.send(motorcycleCalls.list())).items
    : [];
  const before = (await userData.read<GarageAlert[]>(ALERTS_KEY)) ?? [];
  if (motorcycles.length > 0 && before.length === 0) {
    await beforeFirstAlert?.();
  }

  const now = new Date();
  const shown = lastShownOf(before, now);
  const planned = planGarage(motorcycles, shown, now).map(alert =>
    keepingItsHour(alert, before),
  );
  const after = [...shown, ...planned];

  const keptIds = after.map(idOf);
  for (const id of before.map(idOf).filter(old => !keptIds.includes(old))) {
    await device.notifier.cancel(id);
  }
  for (const alert of planned) {
    await schedule(runtime, alert);
  }
  await userData.write(ALERTS_KEY, after);
}

/**
 * Makes the phone's notifications match the garage. What was scheduled is
 * stored, which is how a later run knows what has been shown meanwhile. Two
 * runs at once could announce the same change.
 */
export const refreshCareAlerts = oneAtATime(replaceAlerts);
