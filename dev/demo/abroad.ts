import type { DemoPart } from './part.ts';

export const demoAbroad: DemoPart = {};
