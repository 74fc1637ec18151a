import { fromByteArray } from 'base64-js';

const JPEG_FIRST_BYTE = 0xff;

/** A stored picture as a data address. The server keeps only PNG and JPEG. */
export function pictureUri(content: ArrayBuffer): string {
  const bytes = new Uint8Array(content);
  const type = bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/png';
  return `data:${type};base64,${fromByteArray(bytes)}`;
}
