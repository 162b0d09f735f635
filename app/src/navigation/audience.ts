import type { Agent, User } from '@telecom/contract/features/accounts/schemas';

import { useSession } from '../api/session';
import { usePreferences } from '../device/preferences';
import type { Audience } from './screen';

/** Whoever is signed in, for the few parts that agents and customers share. */
export function useLogin(): User | Agent | undefined {
  return useSession((state) => state.session?.user);
}

export function useAudience(): Audience {
  const user = useLogin();
  const offerFamily = usePreferences((state) => state.offerFamily);
  if (!user) return offerFamily ? 'signedOut' : 'newcomer';
  if (user.role === 'agent') return 'agent';
  return user.offerFamily === offerFamily ? user.role : 'otherFamily';
}
