import type { Logger } from 'pino';

import { Refusal } from '../../http/refusal.ts';

/** For a failed call that moves no money: the caller may simply try again. */
export const gatewayUnavailable = (log: Logger) => (err: unknown) => {
  log.error({ err }, 'the gateway failed');
  throw new Refusal('unavailable');
};
