import type { DemoPart } from './part.ts';

export const demoHolders: DemoPart = {};
