import { useSession } from '../api/session';
import { usePreferences } from '../device/preferences';
import type { Audience } from './screen';

export function useAudience(): Audience {
  const user = useSession((state) => state.session?.user);
  const offerFamily = usePreferences((state) => state.offerFamily);
  if (!user) return offerFamily ? 'signedOut' : 'newcomer';
  return user.offerFamily === offerFamily ? user.role : 'otherFamily';
}
