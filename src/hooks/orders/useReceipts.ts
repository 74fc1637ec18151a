import type { Order } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useRuntime } from '@hooks/common/useRuntime';
import { useUploadFile } from '@hooks/workshops/useMedia';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import { keepPicture, pictureToPrint } from '@receipts/letterhead';
import { receiptPage } from '@receipts/receiptPage';
import { ApiError } from '@services/ApiError';
import { mediaCalls } from '@services/media.service';
import { workshopCalls } from '@services/workshops.service';
import { fromByteArray } from 'base64-js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestOrder } from './useOrders';

interface Receipts {
  /** Prints the order as it stands, shares the PDF and stores it. */
  issue(): Promise<void>;
  /** Shares the stored receipt, or issues another if the order has changed since. */
  resend(): Promise<void>;
}

/** Fetches what a receipt needs ahead of time, so that the first one needs no signal. */
export function useLetterheadSync(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { logoKey, signatureKey } = useOwnWorkshop().data ?? {};

  useEffect(() => {
    if (isOnline) {
      Promise.allSettled([
        logoKey && keepPicture(runtime, 'logo', logoKey),
        signatureKey && keepPicture(runtime, 'signature', signatureKey),
      ]);
    }
  }, [runtime, isOnline, logoKey, signatureKey]);
}

export function useReceipts(shown: Order): Receipts {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const runtime = useRuntime();
  const ownWorkshop = useOwnWorkshop();
  const upload = useUploadFile();
  const readLatest = useLatestOrder(shown);
  const { client, device } = runtime;

  function fileName({ number, plate }: Order): string {
    return t('orders.receipt.fileName', { number, plate });
  }

  async function print(order: Order): Promise<void> {
    if (order.status === 'cancelled') {
      throw new ApiError({ code: 'orderClosed' });
    }
    const workshop =
      ownWorkshop.data ?? (await client.send(workshopCalls.own()));
    const { logoKey, signatureKey } = workshop;
    const [logo, signature] = await Promise.all([
      logoKey && pictureToPrint(runtime, 'logo', logoKey),
      signatureKey && pictureToPrint(runtime, 'signature', signatureKey),
    ]);
    const page = receiptPage({ order, workshop, logo, signature, t, dates });
    const file = await device.printer.htmlToPdf(page, fileName(order));
    const printed = {
      orderId: order.id,
      orderVersion: order.version,
      orderStatus: order.status,
    };
    await Promise.all([
      // The server keeps no receipt for a customer whose data was erased.
      order.customerName && upload(file, printed, file.name),
      device.sharing.shareFile(file),
    ]);
  }

  async function resend(order: Order): Promise<void> {
    if (!order.receiptKey || !order.receiptIsCurrent) {
      return print(order);
    }
    const content = await client.send(mediaCalls.file(order.receiptKey));
    const base64 = fromByteArray(new Uint8Array(content));
    await device.sharing.shareFile(
      await device.files.write(
        `${fileName(order)}.pdf`,
        'application/pdf',
        base64,
      ),
    );
  }

  return {
    issue: () => readLatest().then(print),
    resend: () => readLatest().then(resend),
  };
}
