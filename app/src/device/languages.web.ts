// In a browser, expo-localization builds number formats on each call, which delays the first screen.
import { create } from 'zustand';

export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

export const useDeviceLanguages = create(deviceLanguages);

addEventListener('languagechange', () => useDeviceLanguages.setState(deviceLanguages(), true));
