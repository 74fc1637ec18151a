export type Language = 'es' | 'en';

/** English on a phone set to English, and Spanish on every other. */
export function languageFor(phoneLanguage: string): Language {
  return phoneLanguage === 'en' ? 'en' : 'es';
}
