import type {
  Motorcycle,
  NewServiceRecord,
  ServiceRecord,
  ServiceRecordEdit,
} from '@guaya/domain';
import { motorcycleCalls } from '@services/motorcycles.service';
import { itemOfList } from './motorcycles';
import { usePages, type PagedRead, type Read } from './reads';
import { useSave, type SaveForm } from './writes';

export function useServiceRecords(
  motorcycleId: string,
): PagedRead<ServiceRecord> {
  return usePages(motorcycleCalls.records(motorcycleId));
}

export function useServiceRecord(
  motorcycleId: string,
  id: string,
): Read<ServiceRecord> {
  return itemOfList(useServiceRecords(motorcycleId), id);
}

export function useAddServiceRecord({
  id,
  plate: title,
}: Motorcycle): SaveForm<NewServiceRecord, ServiceRecord> {
  const save = useSave();
  return (record, draft) => {
    const call = motorcycleCalls.addRecord(id, record);
    return save({ kind: 'record', title, call, draft });
  };
}

interface ServiceRecordChanges {
  edit: SaveForm<ServiceRecordEdit, ServiceRecord>;
  remove(): Promise<unknown>;
}

export function useServiceRecordChanges(
  { id, plate: title }: Motorcycle,
  recordId: string,
): ServiceRecordChanges {
  const save = useSave();
  return {
    edit(edit, draft) {
      const call = motorcycleCalls.editRecord(id, recordId, edit);
      return save({ kind: 'record', title, call, draft });
    },
    remove() {
      const call = motorcycleCalls.removeRecord(id, recordId);
      return save({ kind: 'deletion', title, call });
    },
  };
}
