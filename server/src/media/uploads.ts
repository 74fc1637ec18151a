import { MAX_MEDIA_BYTES } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';

const LIMITS = {
  files: 1,
  fileSize: MAX_MEDIA_BYTES,
  fields: 10,
  fieldSize: 200,
};

/** The largest file, and room for the fields around it. */
export const MAX_FORM_BYTES = MAX_MEDIA_BYTES + 8 * 1024;

/** Makes a multipart form the request's body, so that its schema checks it. */
export async function readForm(request: FastifyRequest): Promise<void> {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      form.set(
        part.fieldname,
        part.type === 'file' ? await part.toBuffer() : part.value,
      );
    }
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? new HttpError(413, 'mediaTooLarge')
      : new HttpError(400, 'malformed');
  }
  request.body = Object.fromEntries(form);
}
