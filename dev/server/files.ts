import { randomBytes } from 'node:crypto';

function noiseBetween(
  start: string,
  end: string,
  bytes: number,
): Buffer<ArrayBuffer> {
  return Buffer.concat([
    Buffer.from(start, 'latin1'),
    randomBytes(bytes - start.length - end.length),
    Buffer.from(end, 'latin1'),
  ]);
}

/** Noise of this size that the server takes for a whole PDF. */
export function pdfOf(bytes: number): Buffer<ArrayBuffer> {
  return noiseBetween('%PDF-1.4\n', '\n%%EOF', bytes);
}

export function pngOf(bytes: number): Buffer<ArrayBuffer> {
  return noiseBetween('\x89PNG\r\n\x1a\n', 'IEND\xaeB`\x82', bytes);
}

export function jpegOf(bytes: number): Buffer<ArrayBuffer> {
  return noiseBetween('\xff\xd8\xff\xda', '\xff\xd9', bytes);
}
