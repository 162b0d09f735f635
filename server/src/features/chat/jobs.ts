import type { Work } from '../../jobs/work.ts';

export const chatWork: Work[] = [];
