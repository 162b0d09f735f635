import { chooseLanguage, type Language } from '@telecom/contract/language';

import { deviceLanguages, useDeviceLanguages } from '../device/languages';
import { usePreferences } from '../device/preferences';

export function currentLanguage(): Language {
  return usePreferences.getState().language ?? chooseLanguage(deviceLanguages());
}

export function useLanguage(): Language {
  const tags = useDeviceLanguages();
  return usePreferences((state) => state.language) ?? chooseLanguage(tags);
}
