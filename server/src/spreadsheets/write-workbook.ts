import type { FileReply } from '@telecom/contract/schemas';

import { runOnThread } from './threads.ts';
import type { default as write, Sheet } from './write-workbook.thread.ts';

export type { Sheet };

/** An XLSX file. Text stays text, whatever it looks like: no cell is ever a formula. */
export function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  return runOnThread<typeof write>(
    new URL('write-workbook.thread.ts', import.meta.url).href,
    sheets,
  );
}

/** The reply of an endpoint that produces XLSX. `filename` must be safe in a header. */
export function asDownload({
  filename,
  content,
}: {
  filename: string;
  content: Uint8Array;
}): FileReply {
  return { content, headers: { 'content-disposition': `attachment; filename="${filename}"` } };
}
