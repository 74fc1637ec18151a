import type { LocalFile } from '@device/types';
import type { BrandingKind, MediaKey, UploadFields } from '@guaya/domain';
import { get, post, remove, type Call } from './calls';

export const mediaCalls = {
  file: (key: string): Call<ArrayBuffer> => ({
    ...get(`/media/${key}`),
    binary: true,
  }),
  upload: (file: LocalFile, fields: UploadFields): Call<MediaKey> => ({
    ...post('/media', fields),
    file,
  }),
  removeBranding: (kind: BrandingKind): Call<void> =>
    remove(`/workshop/branding/${kind}`),
};
