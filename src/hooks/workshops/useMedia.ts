import type { LocalFile } from '@device/types';
import {
  MAX_MEDIA_BYTES,
  type BrandingKind,
  type UploadFields,
} from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import { useRead, type Read } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { useCommand } from '@hooks/outbox/useCommand';
import { usePendingChanges } from '@hooks/outbox/usePending';
import type { SaveResult } from '@outbox/Outbox';
import { ApiError } from '@services/ApiError';
import { mediaCalls, pictureUri } from '@services/media.service';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';

/** A stored logo or signature, as an address that `Image` can draw. */
export function usePicture(key: string): Read<string> {
  // A new picture gets a new key, so what was read once stays right.
  const read = useRead(mediaCalls.file(key), {
    transient: true,
    staleTime: 'static',
  });
  const data = useMemo(() => read.data && pictureUri(read.data), [read.data]);
  return { ...read, data };
}

/** Queues a copy of the file, since the system may empty the cache. */
export function useUploadFile(): (
  file: LocalFile,
  fields: UploadFields,
  title: string,
) => Promise<SaveResult> {
  const { files } = useDevice();
  const upload = useCommand('upload');
  return async (file, fields, title) =>
    upload({ file: await files.keep(file), fields }, title);
}

/** The address of the newest logo or signature that waits to be sent. */
export function useUnsentPicture(kind: BrandingKind): string | undefined {
  return usePendingChanges()
    .flatMap(({ type, payload }) =>
      type === 'upload' && payload.fields.kind === kind ? payload.file.uri : [],
    )
    .at(-1);
}

function useUploadBranding(
  kind: BrandingKind,
): (file: LocalFile) => Promise<void> {
  const { t } = useTranslation();
  const upload = useUploadFile();
  const showToast = useToast();
  return async file => {
    const { outcome } = await upload(file, { kind }, t(`media.${kind}.title`));
    if (outcome === 'saved') {
      showToast(t(`media.${kind}.saved`));
    }
  };
}

export function usePickLogo(): (source: 'camera' | 'gallery') => Promise<void> {
  const { pickers } = useDevice();
  const upload = useUploadBranding('logo');
  return async source => {
    const file = await pickers.pickImage(source);
    if (!file) {
      return;
    }
    if (file.bytes > MAX_MEDIA_BYTES) {
      throw new ApiError({ code: 'mediaTooLarge' });
    }
    await upload(file);
  };
}

export function useSaveSignature(): (drawing: Svg) => Promise<void> {
  const { printer, files } = useDevice();
  const upload = useUploadBranding('signature');
  return async drawing => {
    const png = await printer.svgToPng(drawing);
    await upload(await files.write('signature.png', 'image/png', png));
  };
}

export function useRemoveBranding(kind: BrandingKind): () => Promise<void> {
  const send = useSend();
  return () => send(mediaCalls.removeBranding(kind));
}
