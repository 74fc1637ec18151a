import type { MediaKind } from '@guaya/domain';
import { HttpError } from '../http/HttpError';

interface Format {
  type: string;
  start: string;
  suits: MediaKind[];
  /** Whether the mark that ends this kind of file is there. */
  isWhole(content: Buffer): boolean;
}

const JPEG_START_OF_SCAN = 0xffda;

/** The end counts only after the header's segments, where a thumbnail has its own. */
function isWholeJpeg(content: Buffer): boolean {
  let at = 2;
  while (content[at] === 0xff && at + 4 <= content.length) {
    if (content.readUInt16BE(at) === JPEG_START_OF_SCAN) {
      return content.includes('\xff\xd9', at, 'latin1');
    }
    const isPadding = content[at + 1] === 0xff;
    at += isPadding ? 1 : 2 + content.readUInt16BE(at + 2);
  }
  return false;
}

const FORMATS: Format[] = [
  {
    type: 'image/png',
    start: '\x89PNG\r\n\x1a\n',
    suits: ['logo', 'signature'],
    isWhole: content => content.includes('IEND\xaeB`\x82', 0, 'latin1'),
  },
  {
    type: 'image/jpeg',
    start: '\xff\xd8\xff',
    suits: ['logo', 'signature'],
    isWhole: isWholeJpeg,
  },
  {
    type: 'application/pdf',
    start: '%PDF-',
    suits: ['receipt'],
    isWhole: content => content.includes('%%EOF'),
  },
];

/** Goes by the bytes: a file's name and declared type prove nothing. */
export function contentTypeOf(content: Buffer, kind?: MediaKind): string {
  const head = content.toString('latin1', 0, 8);
  const format = FORMATS.find(({ start }) => head.startsWith(start));
  if (!format || (kind && !format.suits.includes(kind))) {
    throw new HttpError(422, 'mediaTypeRefused');
  }
  if (!format.isWhole(content)) {
    throw new HttpError(422, 'mediaIncomplete');
  }
  return format.type;
}
