import type { Sweep } from '../jobs/sweep.ts';
import { forgetExpired } from './accounts/forget-expired.ts';
import { syncBilling } from './feed/sync.ts';

export const sweeps: Sweep[] = [syncBilling, forgetExpired];
