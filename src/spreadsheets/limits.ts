import {
  formatNumber,
  MAX_IMPORT_COLUMNS,
  type ErrorCode,
  type ImportLimits,
} from '@guaya/domain';
import { ApiError } from '../services/ApiError';

export const MEGABYTE = 1024 * 1024;

export function orFail<Result>(code: ErrorCode, work: () => Result): Result {
  try {
    return work();
  } catch {
    throw new ApiError({ code });
  }
}

export function checkLimit(
  code: ErrorCode,
  amount: number,
  limit: number,
): void {
  if (amount > limit) {
    throw new ApiError({ code, details: { limit: formatNumber(limit) } });
  }
}

export function checkFileSize(bytes: number, limits: ImportLimits): void {
  checkLimit('importTooLarge', bytes / MEGABYTE, limits.megabytes);
}

export function checkWidth(columns: number): void {
  checkLimit('importTooWide', columns, MAX_IMPORT_COLUMNS);
}
