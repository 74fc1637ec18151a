import type { ServiceRecord } from '@guaya/domain';
import { usePages, type PagedRead, type Read } from '@hooks/data/useRead';
import { motorcycleCalls } from '@services/motorcycles.service';
import { itemOfList } from './useMotorcycles';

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
