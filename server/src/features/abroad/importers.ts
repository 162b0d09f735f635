import type { Importer } from '../feed/importer.ts';

export const abroadImporters: Record<string, Importer> = {};
