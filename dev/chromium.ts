import { spawnSync } from 'node:child_process';

/** The browser named by CHROMIUM, or else `chromium` on the PATH. */
export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM ||
    spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
  if (!path) {
    throw new Error('Install Chromium, or set CHROMIUM to its path.');
  }
  return path;
}
