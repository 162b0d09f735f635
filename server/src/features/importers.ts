import { abroadImporters } from './abroad/importers.ts';
import { coverageImporters } from './coverage/importers.ts';
import { feedKinds } from './feed-kinds.ts';
import { feedImporter } from './feed/import-feed.ts';
import type { Importer } from './feed/importer.ts';
import { helpImporters } from './help/importers.ts';

export const importers = new Map<string, Importer>([
  ...feedKinds.entries().map(([name, kind]) => [name, feedImporter(name, kind)] as const),
  ...Object.entries({ ...coverageImporters, ...abroadImporters, ...helpImporters }),
]);
