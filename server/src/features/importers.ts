import { feedKinds } from './feed-kinds.ts';
import { feedImporter } from './feed/import-feed.ts';
import type { Importer } from './feed/importer.ts';

export const importers = new Map<string, Importer>(
  feedKinds.entries().map(([name, kind]) => [name, feedImporter(name, kind)]),
);
