import type { DemoPart } from './part.ts';

export const demoCompany: DemoPart = {};
