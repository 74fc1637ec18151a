import { existsSync, mkdtempSync, promises as fs } from 'node:fs';
import { tmpdir } from 'node:os';
import { installNativeModule } from './install';

/** The app's own folders, in a temporary folder of this computer. */
export const appFolder = mkdtempSync(`${tmpdir()}/guaya-phone-`);

afterAll(() => fs.rm(appFolder, { recursive: true }));

installNativeModule('RNFSManager', {
  RNFSCachesDirectoryPath: `${appFolder}/cache`,
  RNFSDocumentDirectoryPath: `${appFolder}/files`,
  mkdir: path => fs.mkdir(path, { recursive: true }),
  writeFile: (path, base64) => fs.writeFile(path, base64, 'base64'),
  readFile: path => fs.readFile(path, 'base64'),
  copyFile: (from, to) => fs.copyFile(from, to),
  moveFile: (from, to) => fs.rename(from, to),
  unlink: path => fs.rm(path, { recursive: true }),
  exists: async path => existsSync(path),
  stat: path => fs.stat(path),
});

/** Leaves a file as a library would, and returns its path. */
export async function leaveFile(name, text) {
  await fs.writeFile(`${appFolder}/${name}`, text);
  return `${appFolder}/${name}`;
}
