import {
  bogotaDay,
  careRemindersOn,
  type CareIntervals,
  type CareReminder,
  type Mileage,
  type Motorcycle,
  type MotorcycleEdit,
  type NewMotorcycle,
} from '@guaya/domain';
import { Failure } from '@services/failure';
import { motorcycleCalls } from '@services/motorcycles.service';
import type { Change } from '@store/outbox.slice';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { usePages, type PagedRead, type Read } from './reads';
import { useStoreState } from './runtime';
import { useSave, type SaveForm } from './writes';

/** One item of a list that is on the phone already, so it opens offline too. */
export function itemOfList<Item extends { id: string }>(
  list: Read<Item[]>,
  id: string,
): Read<Item> {
  const data = list.data?.find(item => item.id === id);
  const isGone = list.data && !data;
  const error = isGone ? new Failure({ code: 'notFound' }) : list.error;
  return { data, error, refetch: list.refetch };
}

/** All of the owner's motorcycles. */
export function useMotorcycles(): PagedRead<Motorcycle> {
  return usePages(motorcycleCalls.list());
}

export function useMotorcycle(id: string): Read<Motorcycle> {
  return itemOfList(useMotorcycles(), id);
}

/** Worked out for today, since the server's answer may be weeks old. */
export function useRemindersToday(motorcycle: Motorcycle): CareReminder[] {
  const today = useSyncExternalStore(focusManager.subscribe, () =>
    bogotaDay(new Date()),
  );
  return careRemindersOn(motorcycle, today);
}

type Odometer = Pick<Motorcycle, 'currentKm' | 'previousKm'>;

function odometerAfter(before: Odometer, { call }: Change): Odometer {
  const { currentKm, previousKm } = before;
  const { km } = call.body as Mileage;
  if (call.path.endsWith('/undo')) {
    return { currentKm: previousKm ?? currentKm, previousKm: null };
  }
  return km > currentKm ? { currentKm: km, previousKm: currentKm } : before;
}

/** The mileage as it will be once the updates waiting in the outbox are sent. */
export function useOdometer({
  id,
  currentKm,
  previousKm,
}: Motorcycle): Odometer {
  const waiting = useStoreState(state => state.outbox).filter(
    ({ kind, call, refusal }) =>
      kind === 'mileage' && call.path.includes(id) && !refusal,
  );
  return waiting.reduce(odometerAfter, { currentKm, previousKm });
}

export function useAddMotorcycle(): SaveForm<NewMotorcycle, Motorcycle> {
  const save = useSave();
  return (motorcycle, draft) =>
    save({
      kind: 'motorcycle',
      title: motorcycle.plate,
      call: motorcycleCalls.add(motorcycle),
      draft,
    });
}

interface MotorcycleChanges {
  edit: SaveForm<MotorcycleEdit, Motorcycle>;
  updateMileage: SaveForm<Mileage, Motorcycle>;
  undoMileage: SaveForm<Mileage, Motorcycle>;
  setIntervals: SaveForm<CareIntervals, Motorcycle>;
  remove(): Promise<unknown>;
}

export function useMotorcycleChanges({
  id,
  plate: title,
}: Motorcycle): MotorcycleChanges {
  const save = useSave();
  return {
    edit(edit, draft) {
      const call = motorcycleCalls.edit(id, edit);
      return save({ kind: 'motorcycle', title, call, draft });
    },
    updateMileage(mileage, draft) {
      const call = motorcycleCalls.updateMileage(id, mileage);
      return save({ kind: 'mileage', title, call, draft });
    },
    undoMileage(mileage) {
      const call = motorcycleCalls.undoMileage(id, mileage);
      return save({ kind: 'mileage', title, call });
    },
    setIntervals(intervals, draft) {
      const call = motorcycleCalls.setIntervals(id, intervals);
      return save({ kind: 'reminders', title, call, draft });
    },
    remove() {
      return save({
        kind: 'deletion',
        title,
        call: motorcycleCalls.remove(id),
      });
    },
  };
}
