import { getLocales, useLocales, type Locale } from 'expo-localization';

const tagsOf = (locales: Locale[]) => locales.map((locale) => locale.languageTag);

/** The language tags that the user has set on the device, the preferred one first. */
export function deviceLanguages(): readonly string[] {
  return tagsOf(getLocales());
}

export function useDeviceLanguages(): readonly string[] {
  return tagsOf(useLocales());
}
