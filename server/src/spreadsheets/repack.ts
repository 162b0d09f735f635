// A small XLSX can unpack to gigabytes, and its reader has no limits of its own.
import { buffer } from 'node:stream/consumers';

import { spreadsheetLimits } from '@telecom/contract/features/holders/rules';
import { zipSync } from 'fflate';
import { fromBufferPromise } from 'yauzl';

import { Refusal } from '../http/refusal.ts';

const MOST_PARTS = 2000;
/** The reader fills in every gap between the first cell and the farthest. */
const MOST_CELLS = 10_000_000;
/** Room for titles, headings and empty rows. */
const LAST_ROW = 1.1 * spreadsheetLimits.rows;

/** Packs the measured parts anew, so that the reader can meet nothing but them. */
export async function repackWithinLimits(file: Buffer): Promise<Buffer> {
  // yauzl stops a part as soon as it outgrows the size that it declares.
  const zip = await fromBufferPromise(file, { validateEntrySizes: true });
  requireAtMost(MOST_PARTS, zip.entryCount);

  const parts: Record<string, Uint8Array> = {};
  let [bytes, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    bytes += entry.uncompressedSize;
    requireAtMost(spreadsheetLimits.unpackedBytes, bytes);

    const part = await buffer(await zip.openReadStreamPromise(entry));
    if (part.includes('sheetData')) cells += cellsSpanned(part.toString('latin1'));
    requireAtMost(MOST_CELLS, cells);
    parts[entry.fileName] = part;
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** Reads only the addresses of rows and cells, which is many times quicker than parsing. */
function cellsSpanned(sheetXml: string): number {
  let [rows, filledRows, filledColumns] = [0, 0, 0];
  for (const [, letters, digits, rest] of sheetXml.matchAll(
    /\sr\s*=\s*["'](?:([A-Z]*)(\d+)["']([^<>]*))?/g,
  )) {
    if (!digits) throw new Refusal('spreadsheetUnreadable');
    rows = Math.max(rows, Number(digits));
    if (!letters || rest?.endsWith('/')) continue;

    filledRows = Math.max(filledRows, Number(digits));
    filledColumns = Math.max(filledColumns, columnNumber(letters));
    requireAtMost(LAST_ROW, filledRows);
  }
  return rows + filledRows * filledColumns;
}

/** A is 1, and AA is 27. */
function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = 26 * number + Number.parseInt(letter, 36) - 9;
  return number;
}

function requireAtMost(limit: number, amount: number): void {
  if (amount > limit) throw new Refusal('spreadsheetTooLarge');
}
