import type { Agent, User } from '@telecom/contract/features/accounts/schemas';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSavedByAnotherTab } from '../device/other-tabs';
import { usePreferences } from '../device/preferences';
import { secureStorage } from '../device/secure-storage';
import { answerConfirmation } from './confirmation';

type Ending = 'expired' | 'passwordChanged' | 'signedOutEverywhere' | 'loginDeleted';

interface SignedIn {
  token: string;
  user: User | Agent;
}

interface SessionState {
  session: SignedIn | null;
  /** The SIM on show, or null for the user's own. It is stored and wiped with the session. */
  chosenLineId: string | null;
  /** A top-up that was sent, and may have been paid, but got no reply. */
  unansweredPayment: { lineId: string; attempt: string; sentAt: number } | null;
  /** Why the last session ended, for Sign-in to explain. */
  ending: Ending | null;
}

const signedOut: SessionState = {
  session: null,
  chosenLineId: null,
  unansweredPayment: null,
  ending: null,
};

export const useSession = create(
  persist(() => signedOut, {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
    partialize: ({ session, chosenLineId, unansweredPayment }) => ({
      session,
      chosenLineId,
      unansweredPayment,
    }),
    skipHydration: true,
  }),
);

// A tab that stayed signed in would go on showing and storing the data of a user who has left.
onSavedByAnotherTab('session', (saved) => {
  const hasEnded = !saved || !JSON.parse(saved).state.session;
  if (hasEnded && useSession.getState().session) endSession();
});

export async function restoreSession(): Promise<void> {
  await Promise.all([usePreferences, useSession].map(async (store) => store.persist.rehydrate()));
  // The iOS keychain outlives an uninstall, so a token may be there that this install never got.
  if (!usePreferences.getState().deviceKey) endSession();
}

export function beginSession({ token, user, deviceKey }: SignedIn & { deviceKey: string }): void {
  usePreferences.setState({ deviceKey, role: user.role });
  useSession.setState({ ...signedOut, session: { token, user } });
}

export function endSession(ending: Ending | null = null): void {
  useSession.setState({ ...signedOut, ending });
  answerConfirmation(false);
}

/** For screens that exist only while signed in. They are unmounted with their session. */
export function useUser(): User {
  const [user] = useState(currentUser);
  if (!user || user.role === 'agent') throw new Error("This screen needs a customer's session.");
  return user;
}

function currentUser() {
  return useSession.getState().session?.user;
}
