import type { Motorcycle } from '@guaya/domain';
import { motorcycleCalls } from '@services/motorcycles.service';
import { usePages, type PagedRead } from './reads';

/** All of the owner's motorcycles. */
export function useMotorcycles(): PagedRead<Motorcycle> {
  return usePages(motorcycleCalls.list());
}
