import { onIndexThread } from '../../index-thread.ts';
import type * as Thread from './geography.thread.ts';

export const askGeography = onIndexThread<typeof Thread>(
  new URL('geography.thread.ts', import.meta.url),
);
