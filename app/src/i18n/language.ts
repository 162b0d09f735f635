import { chooseLanguage, type Language } from '@telecom/contract/language';
import { getLocales, useLocales, type Locale } from 'expo-localization';

import { usePreferences } from '../device/preferences';

export function currentLanguage(): Language {
  return usePreferences.getState().language ?? languageOf(getLocales());
}

export function useLanguage(): Language {
  const locales = useLocales();
  return usePreferences((state) => state.language) ?? languageOf(locales);
}

function languageOf(locales: Locale[]): Language {
  return chooseLanguage(locales.map((locale) => locale.languageTag));
}
