import type { Importer } from '../feed/importer.ts';

export const coverageImporters: Record<string, Importer> = {};
