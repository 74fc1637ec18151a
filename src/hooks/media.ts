import type { LocalFile } from '@device/types';
import { MAX_MEDIA_BYTES, type BrandingKind } from '@guaya/domain';
import { Failure } from '@services/failure';
import { mediaCalls } from '@services/media.service';
import { pictureUri } from '@services/pictures';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useAnnounce } from './announcements';
import { useRead, type Read } from './reads';
import { useDevice } from './runtime';
import { useSave, useSend } from './writes';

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

function useUploadBranding(
  kind: BrandingKind,
): (file: LocalFile) => Promise<void> {
  const { t } = useTranslation();
  const save = useSave();
  const announce = useAnnounce();
  return async file => {
    const stored = await save({
      kind: 'upload',
      title: t(`media.${kind}.title`),
      call: mediaCalls.upload(file, { kind }),
    });
    if (stored) {
      announce(t(`media.${kind}.saved`));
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
      throw new Failure({ code: 'mediaTooLarge' });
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
