import { SetupError } from '@telecom/server/setup-error';
import which from 'which';

const names = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const unwantedFeatures = [
  // For each new window these would spend a second on pages that nobody sees.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // The list replaces Playwright's, so it repeats those that call other hosts or alter navigation.
  [
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
  ],
  [
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'PaintHolding',
  ],
].flat();

/** Playwright's launch options for the Chromium that is already installed. */
export function chromiumOptions(...moreArgs: string[]) {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : names)
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      `--disable-features=${unwantedFeatures.join()}`,
      ...moreArgs,
    ],
  };
}
