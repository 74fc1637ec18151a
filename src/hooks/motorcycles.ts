import {
  bogotaDay,
  careRemindersOn,
  type CareIntervals,
  type CareReminder,
  type Motorcycle,
  type MotorcycleEdit,
  type NewMotorcycle,
} from '@guaya/domain';
import { Failure } from '@services/failure';
import { motorcycleCalls } from '@services/motorcycles.service';
import { useCurrentTime } from './currentTime';
import { usePages, type PagedRead, type Read } from './reads';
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
  return careRemindersOn(motorcycle, bogotaDay(useCurrentTime()));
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
