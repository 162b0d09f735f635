import type { DemoPart } from './part.ts';

export const demoCoverage: DemoPart = {};
