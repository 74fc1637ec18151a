import { getLocales } from 'react-native-localize';
import type { Locale } from '../types';

export const locale: Locale = {
  languageCode: () => getLocales()[0]?.languageCode ?? 'es',
};
