import {
  bogotaDay,
  careReminderSchema,
  mostPressingCare,
  motorcycleSchema,
  planCareAlerts,
  type CareAlert,
  type Motorcycle,
} from '@guaya/domain';
import { careDueLabel } from '@i18n/care';
import { isPending } from '@outbox/change';
import { withChanges } from '@outbox/pending';
import { motorcycleCalls } from '@services/motorcycles.service';
import type { StoredItem } from '@storage/JsonStore';
import { z } from 'zod';
import type { NotificationParts } from './notificationParts';
import { withMutex } from './withMutex';

// A phone holds some 50 scheduled notifications, and appointments need a share.
const MAX_PLANNED = 24;

interface GarageAlert extends CareAlert {
  motorcycleId: string;
  plate: string;
}

const ALERTS: StoredItem<GarageAlert[]> = {
  key: 'careAlerts',
  schema: z.array(
    z.object({
      motorcycleId: z.string(),
      plate: z.string(),
      at: z.string(),
      due: z.array(careReminderSchema),
    }),
  ),
};

/** Kept apart from the query cache, which a check of the closed app does not update. */
const GARAGE = { key: 'garage', schema: z.array(motorcycleSchema) };

function idOf({ motorcycleId, at }: GarageAlert): string {
  return `motorcycle:${motorcycleId}:${bogotaDay(at)}`;
}

function schedule(
  { device, translator: { t } }: NotificationParts,
  alert: GarageAlert,
): Promise<void> {
  const { plate, at, due } = alert;
  const state = mostPressingCare(due)?.state ?? 'ok';
  const lines = due.map(
    reminder =>
      `${t(`motorcycles.types.${reminder.type}`)} · ${careDueLabel(t, reminder)}`,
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

/** The server's or, offline, the last one read, with the unsent changes over it. */
async function readGarage({
  client,
  store,
  userData,
}: NotificationParts): Promise<Motorcycle[] | undefined> {
  const fresh = await client.send(motorcycleCalls.list()).catch(() => null);
  const saved = fresh?.items ?? (await userData.read(GARAGE));
  const {
    account: { user },
    outbox,
  } = store.getState();
  if (!saved || !user) {
    return undefined;
  }
  await userData.write(GARAGE, saved);
  return withChanges({ kind: 'motorcycles' }, saved, outbox.filter(isPending), {
    user,
    customerById: () => undefined,
  });
}
async function replaceAlerts(
  parts: NotificationParts,
  beforeFirstAlert?: () => Promise<void>,
): Promise<void> {
  const { device, userData, store } = parts;
  const motorcycles = store.getState().preferences.notifications
    ? await readGarage(parts)
    : [];
  if (!motorcycles) {
    return;
  }
  const before = (await userData.read(ALERTS)) ?? [];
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
    await schedule(parts, alert);
  }
  await userData.write(ALERTS, after);
}

/**
 * Makes the phone's notifications match the garage. What was scheduled is
 * stored, which is how a later run knows what has been shown meanwhile. Two
 * runs at once could announce the same change.
 */
export const refreshCareAlerts = withMutex(replaceAlerts);
