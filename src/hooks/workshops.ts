import type { Workshop } from '@guaya/domain';
import { workshopCalls } from '@services/workshops.service';
import { useRead, type Read } from './reads';

/** The workshop of the signed-in admin or mechanic. */
export function useOwnWorkshop(): Read<Workshop> {
  return useRead(workshopCalls.own());
}
