/** What the build's `.env` says. The entry point hands it in. */
export interface BuildSettings {
  apiUrl: string;
  /** Whom to ask about a forgotten password. */
  supportContact?: string;
}

export function checkBuildSettings(
  { apiUrl = '', supportContact }: Partial<BuildSettings>,
  build: 'debug' | 'release',
): BuildSettings {
  const accepted = build === 'release' ? /^https:\/\/\w/ : /^https?:\/\/\w/;
  if (!accepted.test(apiUrl)) {
    throw new Error(
      "Set API_URL in .env to the server's address. A release build needs https.",
    );
  }
  return { apiUrl, supportContact };
}
