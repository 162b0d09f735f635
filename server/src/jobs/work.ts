import type { Job } from './job.ts';
import type { Sweep } from './sweep.ts';

/** What a feature does in the background. */
export type Work = Job | Sweep;
