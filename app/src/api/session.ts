import type { Session, User } from '@telecom/contract/features/accounts/schemas';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { usePreferences } from '../device/preferences';
import { secureStorage } from '../device/secure-storage';

interface SessionState {
  session: Pick<Session, 'token' | 'user'> | null;
  /** The server ended the last session, so Sign-in explains why it is showing. */
  hasExpired: boolean;
}

export const useSession = create(
  persist((): SessionState => ({ session: null, hasExpired: false }), {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

export async function restoreSession(): Promise<void> {
  await Promise.all([usePreferences, useSession].map(async (store) => store.persist.rehydrate()));
  // The iOS keychain outlives an uninstall, so a token may be there that this install never got.
  if (!usePreferences.getState().deviceKey) endSession();
}

export function beginSession({ token, user, deviceKey }: Session): void {
  usePreferences.setState({ deviceKey });
  useSession.setState({ session: { token, user }, hasExpired: false });
}

export function endSession({ hasExpired = false } = {}): void {
  useSession.setState({ session: null, hasExpired });
}

/** For screens that exist only while signed in. They are unmounted with their session. */
export function useUser(): User {
  const [user] = useState(currentUser);
  if (!user) throw new Error('This screen needs a session.');
  return user;
}

function currentUser() {
  return useSession.getState().session?.user;
}
