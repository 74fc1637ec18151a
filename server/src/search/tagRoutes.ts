import {
  customerMotorcycleSchema,
  fleetParamsSchema,
  motorcycleAmong,
  noContentSchema,
  tagLinkSchema,
  type TagLink,
} from '@guaya/domain';
import { motorcycleIn, writeBook, type Book } from '../customers/book';
import { Refusal } from '../http/refusal';
import type { App } from '../http/types';
import { listCustomersWithTag, setTag } from './queries';

async function linkTag(
  { db, workshopId }: Book,
  motorcycleId: string,
  { nfcTagId, takesOver }: TagLink,
): Promise<void> {
  const customers = await listCustomersWithTag(db, workshopId, nfcTagId);
  const tagged = motorcycleAmong(customers, { nfcTagId })?.motorcycle;
  if (tagged && tagged.id !== motorcycleId) {
    if (!takesOver) {
      throw Refusal.ofField(409, 'nfcTagId', 'tagTaken', {
        plate: tagged.plate,
      });
    }
    await setTag(db, workshopId, tagged.id, null);
  }
  await setTag(db, workshopId, motorcycleId, nfcTagId);
}

export function tagRoutes(app: App): void {
  app.put(
    '/customers/:id/motorcycles/:motorcycleId/tag',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Link an NFC tag to a motorcycle, replacing any that it had',
        params: fleetParamsSchema,
        body: tagLinkSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeBook(request, async book => {
        const { id } = await motorcycleIn(book, request.params);
        await linkTag(book, id, request.body);
        return motorcycleIn(book, request.params);
      }),
  );

  app.delete(
    '/customers/:id/motorcycles/:motorcycleId/tag',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Unlink a motorcycle’s NFC tag',
        params: fleetParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeBook(request, async book => {
        const { id } = await motorcycleIn(book, request.params);
        await setTag(book.db, book.workshopId, id, null);
      });
      return reply.code(204).send();
    },
  );
}
