import type {
  Motorcycle,
  NewServiceRecord,
  ServiceRecord,
  ServiceRecordEdit,
} from '@guaya/domain';
import { recordTypeWords } from '@i18n/care';
import { motorcycleCalls } from '@services/motorcycles.service';
import { useTranslation } from 'react-i18next';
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

/** What tells one of a motorcycle's records from another in the outbox's tray. */
function useTrayTitle(plate: string): (type: string) => string {
  const { t } = useTranslation();
  return type => `${plate} · ${recordTypeWords(t, type)}`;
}

export function useAddServiceRecord({
  id,
  plate,
}: Motorcycle): SaveForm<NewServiceRecord, ServiceRecord> {
  const save = useSave();
  const titleFor = useTrayTitle(plate);
  return (record, draft) => {
    const call = motorcycleCalls.addRecord(id, record);
    return save({ kind: 'record', title: titleFor(record.type), call, draft });
  };
}

interface ServiceRecordChanges {
  edit: SaveForm<ServiceRecordEdit, ServiceRecord>;
  remove(type: string): Promise<unknown>;
}

export function useServiceRecordChanges(
  { id, plate }: Motorcycle,
  recordId: string,
): ServiceRecordChanges {
  const save = useSave();
  const titleFor = useTrayTitle(plate);
  return {
    edit(edit, draft) {
      const call = motorcycleCalls.editRecord(id, recordId, edit);
      return save({ kind: 'record', title: titleFor(edit.type), call, draft });
    },
    remove(type) {
      const call = motorcycleCalls.removeRecord(id, recordId);
      return save({ kind: 'deletion', title: titleFor(type), call });
    },
  };
}
