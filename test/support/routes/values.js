import { toByteArray } from 'base64-js';
import { ONE_PIXEL_PNG } from '../../fakes/pictures';

/** Words put into records, which only those named may ever read. */
export const SECRETS = {
  workshop: 'OnlyTheWorkshop',
  owner: 'OnlyTheOwner',
  both: 'OnlyTheTwoSides',
};

/** A time on the test clock's day. */
export const at = time => `2027-02-02T${time}:00-05:00`;

export function formOf({ file, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  const bytes = file === 'png' ? toByteArray(ONE_PIXEL_PNG) : '%PDF-1.4\n%%EOF';
  form.append('file', new Blob([bytes]), 'file');
  return form;
}
