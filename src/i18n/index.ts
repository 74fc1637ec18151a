import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

/**
 * Hermes has no Intl.PluralRules. For a bare `es` or `en`, i18next then falls
 * back to "1 is `_one`, the rest `_other`", which suits both languages.
 */
export function createTranslator(): i18n {
  const translator = createInstance();
  translator.init({
    lng: 'es',
    resources: { es: { translation: es }, en: { translation: en } },
    initAsync: false,
    // React Native draws text and never parses it.
    interpolation: { escapeValue: false },
  });
  return translator;
}
