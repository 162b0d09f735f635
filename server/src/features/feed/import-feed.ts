import { validateBatch, type Batch } from './batch.ts';
import type { Importer } from './importer.ts';
import { readJsonLines } from './json-lines.ts';
import type { FeedKind } from './kind.ts';
import { inLoad, storeBatch } from './load.ts';
import { setAside } from './set-aside.ts';

/** Imports a JSON Lines file of one kind. Each batch commits by itself; a rerun is harmless. */
export function feedImporter(kindName: string, kind: FeedKind): Importer {
  return async (context, { path, bytes }, report) => {
    async function store(batch: Batch) {
      const { changed, skipped, rejections } = await inLoad(context, async (load) => {
        const stored = await storeBatch(load, kind, batch);
        await setAside(load, { source: path, kindName, kind }, stored.rejections);
        return stored;
      });
      const loaded = batch.entries.length - skipped - rejections.length;
      report({ loaded, changed, skipped, rejections });
    }

    const batches = readJsonLines(bytes);
    async function readNext() {
      const { done, value } = await batches.next();
      return done ? undefined : validateBatch(context, kind, value);
    }

    // PostgreSQL stores one batch while this process reads the next.
    let batch = await readNext();
    while (batch) [, batch] = await Promise.all([store(batch), readNext()]);
  };
}
