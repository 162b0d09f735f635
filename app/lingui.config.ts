import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

// English is written in the source. Each feature keeps its catalogues beside its screens.
export default defineConfig({
  sourceLocale: 'en',
  locales: ['en', 'it'],
  catalogs: [
    {
      path: '<rootDir>/src/features/{name}/locales/{locale}',
      include: ['<rootDir>/src/features/{name}/'],
    },
    {
      path: '<rootDir>/src/i18n/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/features/*/**', '**/compiled/**'],
    },
  ],
  catalogsMergePath: '<rootDir>/src/i18n/compiled/{locale}',
  compileNamespace: 'ts',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
});
