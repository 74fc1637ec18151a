import type { LocalFile } from '@device/types';
import type { BrandingKind, MediaKey, UploadFields } from '@guaya/domain';
import { fromByteArray } from 'base64-js';
import { get, post, remove, type ReadCall, type WriteCall } from './calls';

export const mediaCalls = {
  file: (key: string): ReadCall<ArrayBuffer> => ({
    ...get('media', `/media/${key}`),
    binary: true,
  }),
  upload: (file: LocalFile, fields: UploadFields): WriteCall<MediaKey> => ({
    ...post([fields.orderId ? 'orders' : 'workshop'], '/media', fields),
    file,
  }),
  removeBranding: (kind: BrandingKind): WriteCall<void> =>
    remove(['workshop'], `/workshop/branding/${kind}`),
};

const JPEG_FIRST_BYTE = 0xff;

/** A stored picture as a data address. The server keeps only PNG and JPEG. */
export function pictureUri(content: ArrayBuffer): string {
  const bytes = new Uint8Array(content);
  const type = bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/png';
  return `data:${type};base64,${fromByteArray(bytes)}`;
}
