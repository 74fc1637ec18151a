import { requiredText } from './text';

export const PLATE_PATTERN = /^[A-Z]{3}\d{2}[A-Z\d]$/;

export function tidyPlate(written: string): string {
  return written.replace(/[\s.·•–-]/g, '').toUpperCase();
}

export const plateSchema = requiredText(20)
  .overwrite(tidyPlate)
  .regex(PLATE_PATTERN, 'plateInvalid');
