import { MAX_MEDIA_BYTES, type MediaKind } from '@guaya/domain';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/HttpError';

const LIMITS = {
  files: 1,
  fileSize: MAX_MEDIA_BYTES,
  fields: 10,
  fieldSize: 200,
};

const FORMATS = [
  {
    type: 'image/png',
    start: '\x89PNG\r\n\x1a\n',
    suits: ['logo', 'signature'],
  },
  { type: 'image/jpeg', start: '\xff\xd8\xff', suits: ['logo', 'signature'] },
  { type: 'application/pdf', start: '%PDF-', suits: ['receipt'] },
];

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

/** Goes by the first bytes: a file's name and declared type prove nothing. */
export function contentTypeOf(content: Buffer, kind?: MediaKind): string {
  const head = content.toString('latin1', 0, 8);
  const format = FORMATS.find(({ start }) => head.startsWith(start));
  if (!format || (kind && !format.suits.includes(kind))) {
    throw new HttpError(422, 'mediaTypeRefused');
  }
  return format.type;
}
