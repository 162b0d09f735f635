import type { DemoPart } from './part.ts';

export const demoInvoices: DemoPart = {};
