import type { DemoPart } from './part.ts';

export const demoTopUps: DemoPart = {};
