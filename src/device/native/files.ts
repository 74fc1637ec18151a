import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import { v4 as uuid } from 'uuid';
import type { ChosenFile, Files, LocalFile } from '../types';
import { KEPT_FOLDER, pathOf, plainFileName } from './filePaths';

// Android shares a file only from the internal cache.
const CACHE_PATH = `${CachesDirectoryPath}/guaya-files`;
const KEPT_PATH = DocumentDirectoryPath + KEPT_FOLDER;

function locate(file: LocalFile): string {
  return pathOf(file.uri, DocumentDirectoryPath);
}

/** A folder each, because a file is shared under its name on disk. */
async function newCachePath(name: string): Promise<string> {
  const folder = `${CACHE_PATH}/${uuid()}`;
  await mkdir(folder);
  return `${folder}/${plainFileName(name)}`;
}

async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Takes over a file that a library made, so that `clearCache` reaches it. */
export async function moveIntoCache(file: LocalFile): Promise<ChosenFile> {
  const path = await newCachePath(file.name);
  await moveFile(locate(file), path);
  const { size } = await stat(path);
  return { ...file, uri: `file://${path}`, bytes: size };
}

export const files: Files = {
  async write(name, type, base64) {
    const path = await newCachePath(name);
    await writeFile(path, base64, 'base64');
    return { name, type, uri: `file://${path}` };
  },

  readBase64: file => readFile(locate(file), 'base64'),

  async keep(file) {
    const path = `${KEPT_PATH}${uuid()}-${plainFileName(file.name)}`;
    await mkdir(KEPT_PATH, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(locate(file), path);
    return { ...file, uri: `file://${path}` };
  },

  remove: file => removeIfThere(locate(file)),

  clearCache: () => removeIfThere(CACHE_PATH),

  async appendToForm(form, field, file) {
    form.append(field, {
      uri: `file://${locate(file)}`,
      name: plainFileName(file.name),
      type: file.type,
    });
  },
};
