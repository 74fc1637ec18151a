import type { LocalFile } from '@device/types';
import type { BrandingKind, MediaKey, UploadFields } from '@guaya/domain';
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
