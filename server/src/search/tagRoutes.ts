import {
  customerMotorcycleParamsSchema,
  customerMotorcycleSchema,
  motorcycleAmong,
  noContentSchema,
  tagLinkSchema,
  type TagLink,
} from '@guaya/domain';
import {
  getCustomerMotorcycle,
  writeInWorkshop,
  type WorkshopContext,
} from '../customers/context';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import { listCustomersWithTag, setTag } from './queries';

async function linkTag(
  { db, workshopId }: WorkshopContext,
  motorcycleId: string,
  { nfcTagId, takesOver }: TagLink,
): Promise<void> {
  const customers = await listCustomersWithTag(db, workshopId, nfcTagId);
  const tagged = motorcycleAmong(customers, { nfcTagId })?.motorcycle;
  if (tagged && tagged.id !== motorcycleId) {
    if (!takesOver) {
      throw HttpError.ofField(409, 'nfcTagId', 'tagTaken', {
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
      config: { access: 'book' },
      schema: {
        summary: 'Link an NFC tag to a motorcycle, replacing any that it had',
        params: customerMotorcycleParamsSchema,
        body: tagLinkSchema,
        response: { 200: customerMotorcycleSchema },
      },
    },
    request =>
      writeInWorkshop(request, async context => {
        const { id } = await getCustomerMotorcycle(context, request.params);
        await linkTag(context, id, request.body);
        return getCustomerMotorcycle(context, request.params);
      }),
  );

  app.delete(
    '/customers/:id/motorcycles/:motorcycleId/tag',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Unlink a motorcycle’s NFC tag',
        params: customerMotorcycleParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeInWorkshop(request, async context => {
        const { id } = await getCustomerMotorcycle(context, request.params);
        await setTag(context.db, context.workshopId, id, null);
      });
      return reply.code(204).send();
    },
  );
}
