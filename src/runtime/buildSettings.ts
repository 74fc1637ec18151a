/** What the build's `.env` says. The entry point hands it in. */
export interface BuildSettings {
  apiUrl: string;
  /** Whom to ask about a forgotten password or about personal data. */
  supportContact?: string;
  /** Who runs the service, as Ley 1581 requires the privacy notice to say. */
  dataController?: string;
}

export function checkBuildSettings(
  { apiUrl = '', supportContact, dataController }: Partial<BuildSettings>,
  build: 'debug' | 'release',
): BuildSettings {
  const accepted = build === 'release' ? /^https:\/\/\w/ : /^https?:\/\/\w/;
  if (!accepted.test(apiUrl)) {
    throw new Error(
      "Set API_URL in .env to the server's address. A release build needs https.",
    );
  }
  return { apiUrl, supportContact, dataController };
}
