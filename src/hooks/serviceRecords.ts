import type { ServiceRecord } from '@guaya/domain';
import { motorcycleCalls } from '@services/motorcycles.service';
import { itemOfList } from './motorcycles';
import { usePages, type PagedRead, type Read } from './reads';

export function useServiceRecords(
  motorcycleId: string,
): PagedRead<ServiceRecord> {
  return usePages(motorcycleCalls.records(motorcycleId), {
    shows: { kind: 'serviceRecords', parentId: motorcycleId },
  });
}

export function useServiceRecord(
  motorcycleId: string,
  id: string,
): Read<ServiceRecord> {
  return itemOfList(useServiceRecords(motorcycleId), id);
}
