import type { Files, LocalFile } from '@device/types';
import { toByteArray } from 'base64-js';

/** A file whose address holds its content, so that it needs no disk. */
export function dataFile(
  name: string,
  type: string,
  base64: string,
): LocalFile {
  return { name, type, uri: `data:${type};base64,${base64}` };
}

export function base64Of(file: LocalFile): string {
  return file.uri.slice(file.uri.indexOf(',') + 1);
}

export const dataFiles: Files = {
  write: async (name, type, base64) => dataFile(name, type, base64),
  readBase64: async file => base64Of(file),
  keep: async file => file,
  remove: async () => {},
  clearCache: async () => {},
  async appendToForm(form, field, file) {
    const bytes = new Uint8Array(toByteArray(base64Of(file)));
    form.append(field, new File([bytes], file.name, { type: file.type }));
  },
};
