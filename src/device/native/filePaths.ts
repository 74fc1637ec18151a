export const KEPT_FOLDER = '/guaya-kept/';

/** The libraries disagree on escaping, so a name on disk must need none. */
export function plainFileName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-');
}

/**
 * Where a `file:` address points today. iOS moves the app's folders at each
 * update, which a kept copy may outlive.
 */
export function pathOf(uri: string, documentsPath: string): string {
  const [, keptName] = uri.split(KEPT_FOLDER);
  return keptName
    ? documentsPath + KEPT_FOLDER + keptName
    : decodeURIComponent(uri.replace('file://', ''));
}
