import type { BrandingKind, Order } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useRuntime } from '@hooks/common/useRuntime';
import { useUploadFile } from '@hooks/workshops/useMedia';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import { receiptPage } from '@receipts/receiptPage';
import type { Runtime } from '@runtime/Runtime';
import { mediaCalls, pictureUri } from '@services/media.service';
import { workshopCalls } from '@services/workshops.service';
import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

// One stored value overflows near 2 MB on Android.
const MAX_KEPT_CHARACTERS = 1_000_000;

interface Receipts {
  /** Prints the order as it stands, shares the PDF and stores it. */
  issue(): Promise<void>;
  shareStored(key: string): Promise<void>;
}

/** The phone keeps a copy, so that later receipts need no signal. */
async function brandingPicture(
  { client, userData }: Runtime,
  kind: BrandingKind,
  key: string | null,
): Promise<string | null> {
  if (!key) {
    return null;
  }
  const copy = {
    key: kind,
    schema: z.object({ key: z.string(), uri: z.string() }),
  };
  const kept = await userData.read(copy);
  if (kept?.key === key) {
    return kept.uri;
  }
  const uri = pictureUri(await client.send(mediaCalls.file(key)));
  if (uri.length <= MAX_KEPT_CHARACTERS) {
    await userData.write(copy, { key, uri });
  }
  return uri;
}

export function useReceipts(order: Order): Receipts {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const runtime = useRuntime();
  const ownWorkshop = useOwnWorkshop();
  const upload = useUploadFile();
  const { client, device } = runtime;
  const { number, plate } = order;
  const name = t('orders.receipt.fileName', { number, plate });

  async function issue(): Promise<void> {
    const workshop =
      ownWorkshop.data ?? (await client.send(workshopCalls.own()));
    const [logo, signature] = await Promise.all([
      brandingPicture(runtime, 'logo', workshop.logoKey),
      brandingPicture(runtime, 'signature', workshop.signatureKey),
    ]);
    const page = receiptPage({ order, workshop, logo, signature, t, dates });
    const file = await device.printer.htmlToPdf(page, name);

    await Promise.all([
      // The server keeps no receipt for a customer whose data was erased.
      order.customerName && upload(file, { orderId: order.id }, file.name),
      device.sharing.shareFile(file),
    ]);
  }

  async function shareStored(key: string): Promise<void> {
    const content = await client.send(mediaCalls.file(key));
    const base64 = fromByteArray(new Uint8Array(content));
    await device.sharing.shareFile(
      await device.files.write(`${name}.pdf`, 'application/pdf', base64),
    );
  }

  return { issue, shareStored };
}
