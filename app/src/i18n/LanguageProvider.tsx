import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { Language } from '@telecom/contract/language';
import { useEffect, type ReactNode } from 'react';

import { declareLanguage } from '../device/host';
import { useIsOnline } from '../device/network';
import { catalogues } from './catalogues';
import { currentLanguage, useLanguage } from './language';

async function loadLanguage(language: Language): Promise<void> {
  const { messages } = await catalogues[language]();
  // The choice may have changed while the catalogue was on its way.
  if (language !== currentLanguage() || language === i18n.locale) return;
  i18n.loadAndActivate({ locale: language, messages });
  declareLanguage(language);
}

/** Draws nothing until the first catalogue has loaded. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const isOnline = useIsOnline();
  // A catalogue that does not arrive leaves the last language on show until the connection is back.
  useEffect(() => void loadLanguage(language).catch(() => {}), [language, isOnline]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
