import type { Importer } from '../feed/importer.ts';

export const helpImporters: Record<string, Importer> = {};
