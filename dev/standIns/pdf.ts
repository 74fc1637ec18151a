import type { LocalFile } from '@device/types';
import { fromByteArray } from 'base64-js';
import { dataFile } from './files';

/** Not a real PDF: the page's HTML between a PDF's first and last lines. */
export function pretendPdf(html: string, name: string): LocalFile {
  const bytes = new TextEncoder().encode(`%PDF-1.4\n${html}\n%%EOF`);
  return dataFile(`${name}.pdf`, 'application/pdf', fromByteArray(bytes));
}
