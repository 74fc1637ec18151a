import {
  formatMileage,
  type Mileage,
  type MileageCorrection,
  type Motorcycle,
} from '@guaya/domain';
import type { Call } from '@services/calls';
import { motorcycleCalls } from '@services/motorcycles.service';
import { useTranslation } from 'react-i18next';
import { useStoreState } from './runtime';
import { useSave, type SaveForm } from './writes';

type Odometer = Pick<Motorcycle, 'currentKm' | 'previousKm'>;

/** What the server will make of an update, an undo, a correction or a service record. */
function odometerAfter(before: Odometer, { path, body }: Call): Odometer {
  const { currentKm, previousKm } = before;
  if (path.endsWith('/undo')) {
    return { currentKm: previousKm ?? currentKm, previousKm: null };
  }
  if (path.endsWith('/correction')) {
    const correction = body as MileageCorrection;
    return { currentKm: correction.currentKm, previousKm: null };
  }
  const { km } = body as Mileage;
  return km > currentKm ? { currentKm: km, previousKm: currentKm } : before;
}

/** The mileage as it will be once the changes waiting in the outbox are sent. */
export function useOdometer({
  id,
  currentKm,
  previousKm,
}: Motorcycle): Odometer {
  return useStoreState(state => state.outbox)
    .filter(({ kind }) => kind === 'mileage' || kind === 'record')
    .filter(({ call, refusal }) => call.path.includes(id) && !refusal)
    .map(({ call }) => call)
    .reduce(odometerAfter, { currentKm, previousKm });
}

interface MileageChanges {
  update: SaveForm<Mileage, Motorcycle>;
  undo: SaveForm<Mileage, Motorcycle>;
  correct: SaveForm<MileageCorrection, Motorcycle>;
}

export function useMileageChanges({ id, plate }: Motorcycle): MileageChanges {
  const { t } = useTranslation();
  const save = useSave();
  return {
    update: (mileage, draft) =>
      save({
        kind: 'mileage',
        title: `${plate} · ${formatMileage(mileage.km)}`,
        call: motorcycleCalls.updateMileage(id, mileage),
        draft,
      }),
    undo: mileage =>
      save({
        kind: 'mileage',
        title: `${plate} · ${t('motorcycles.mileage.undo')}`,
        call: motorcycleCalls.undoMileage(id, mileage),
      }),
    correct: (correction, draft) =>
      save({
        kind: 'mileage',
        title: `${plate} · ${formatMileage(correction.currentKm)}`,
        call: motorcycleCalls.correctMileage(id, correction),
        draft,
      }),
  };
}
