import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OfferFamily } from '@telecom/contract/features/accounts/rules';
import type { Language } from '@telecom/contract/language';
import type { Role } from '@telecom/contract/route';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  offerFamily: OfferFamily | null;
  /** Null follows the device. */
  language: Language | null;
  /** From the latest sign-in on this install. It names nobody and grants nothing. */
  deviceKey?: string;
  /** Of the same sign-in. Sign-in opens on it. */
  role?: Role;
}

/** What belongs to the install, and outlives a sign-out. */
export const usePreferences = create(
  persist((): Preferences => ({ offerFamily: null, language: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function chooseOfferFamily(offerFamily: OfferFamily | null): void {
  usePreferences.setState({ offerFamily });
}

export function chooseAppLanguage(language: Language): void {
  usePreferences.setState({ language });
}
