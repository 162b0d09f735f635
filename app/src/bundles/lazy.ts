// A browser fetches each bundle when it first needs it. With one import for each screen, the
// bundler would cut what they share into over a hundred files.
import { lazyScreens } from '../navigation/lazy-screens';

export const accountScreen = lazyScreens(() => import('./account'));
export const customerScreen = lazyScreens(() => import('./customer'));
export const managerScreen = lazyScreens(() => import('./manager'));
export const agentScreen = lazyScreens(() => import('./agent'));
