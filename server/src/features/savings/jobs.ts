import type { Work } from '../../jobs/work.ts';

export const savingWork: Work[] = [];
