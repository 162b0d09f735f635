import { currentLanguage } from './language';

export const catalogues = {
  en: () => import('./compiled/en'),
  it: () => import('./compiled/it'),
};

// `main.ts` imports this module first, so the likely catalogue downloads while the app starts up.
void catalogues[currentLanguage()]();
