import { execSync } from 'node:child_process';
import { join } from 'node:path';

import { languages } from '@telecom/contract/language';
import { expect, test } from 'vitest';

// What the config plugins would write into the native projects.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { cwd: join(import.meta.dirname, '..') }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const [activity] = application.activity;

test('iOS asks only for the position, and says why in each language', () => {
  const purposes = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  expect(purposes).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(entitlements).toEqual({});

  const texts = languages.map((language) => config.locales[language].ios[purposes[0]]);
  expect(new Set(texts.filter(Boolean)).size).toBe(languages.length);
  expect(infoPlist.CFBundleLocalizations).toEqual(languages);
});

test('Android is given no permission that the app does not use', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("Android's Back reaches the navigator, and its backups leave out the stored replies", () => {
  expect(application.$).toMatchObject({
    'android:enableOnBackInvokedCallback': 'false',
    'android:allowBackup': 'false',
  });
});

test('both platforms have the same id and link scheme', () => {
  expect(manifest.$.package).toBe(config.ios.bundleIdentifier);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(config.scheme);
  expect(activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: [{ $: { 'android:scheme': config.scheme } }] }),
  );
});
