import { uploadFieldsSchema } from '@guaya/domain';
import { mediaCalls } from '@services/media.service';
import { z } from 'zod';
import { defineCommand } from '../defineCommand';

const fileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  type: z.string(),
});

export const uploadCommands = {
  upload: defineCommand({
    schema: z.object({ file: fileSchema, fields: uploadFieldsSchema }),
    request: ({ file, fields }) => mediaCalls.upload(file, fields),
    ids: ({ fields }) => ({ changes: [fields.kind], needs: [fields.orderId] }),
    pending: () => ({}),
    details: () => [],
    file: ({ file }) => file,
  }),
};
