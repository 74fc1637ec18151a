import type { BrandingKind } from '@guaya/domain';
import { Runtime } from '@runtime/Runtime';
import { mediaCalls, pictureUri } from '@services/media.service';
import { z } from 'zod';

// One stored value overflows near 2 MB on Android.
const MAX_KEPT_CHARACTERS = 1_000_000;

/** `uri` is null for a picture that is too large to keep. */
const copySchema = z.object({ key: z.string(), uri: z.string().nullable() });

type Sources = Pick<Runtime, 'client' | 'userData'>;

async function download({ client }: Sources, key: string): Promise<string> {
  return pictureUri(await client.send(mediaCalls.file(key)));
}

/** Copies a logo or signature to the phone, unless it is there already. */
export async function keepPicture(
  sources: Sources,
  kind: BrandingKind,
  key: string,
): Promise<string | null> {
  const copy = { key: kind, schema: copySchema };
  const kept = await sources.userData.read(copy);
  if (kept?.key === key) {
    return kept.uri;
  }
  const whole = await download(sources, key);
  const uri = whole.length <= MAX_KEPT_CHARACTERS ? whole : null;
  await sources.userData.write(copy, { key, uri });
  return uri;
}

/** Null if it cannot be had just now: a customer at the counter still gets a receipt. */
export async function pictureToPrint(
  sources: Sources,
  kind: BrandingKind,
  key: string,
): Promise<string | null> {
  try {
    return (
      (await keepPicture(sources, kind, key)) ?? (await download(sources, key))
    );
  } catch {
    return null;
  }
}
