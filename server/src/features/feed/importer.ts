import type { LoadContext } from './kind.ts';

/** What one part of a file came to. */
export interface ImportStep {
  loaded: number;
  /** How many of the loaded records were new or different. */
  changed: number;
  /** Valid records that were not loaded because they are too old to keep. */
  skipped?: number;
  rejections: { position: string | number; reason: string }[];
}

/** What `npm run import` does for one kind of file. */
export type Importer = (
  context: LoadContext,
  file: { path: string; bytes: AsyncIterable<Uint8Array> },
  report: (step: ImportStep) => void,
) => Promise<void>;
