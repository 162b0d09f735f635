// Finds the table in a manager's own spreadsheet.
import { spreadsheetLimits } from '@telecom/contract/features/holders/rules';

import { readCsv, UnreadableCsv, type CsvColumn, type CsvRow } from '../../csv.ts';
import { Refusal } from '../../http/refusal.ts';
import { errorCode } from '../../setup-error.ts';
import { readSheets } from '../../spreadsheets/read-sheets.ts';
import { layouts } from './headings.ts';

const CHUNK_BYTES = 64 * 1024;

/** The rows of the first sheet that has numbers, and holders or cost centres. */
export async function findTable(bytes: Uint8Array) {
  const sheets = await readSheets(bytes);
  for (const { name, csv } of sheets) {
    for (const columns of layouts) {
      const rows = await readTable(csv, columns).catch(refuseUnlessHeadingsMissing);
      const found = Object.keys(rows[0]?.cells ?? {});
      if (found.some((column) => column !== 'number' && column !== 'lineId')) {
        return { sheet: sheets.length > 1 ? name : null, rows };
      }
    }
  }
  throw new Refusal('headingsMissing');
}

async function readTable(csv: Uint8Array, columns: CsvColumn[]): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  for await (const batch of readCsv(inChunks(csv), columns)) {
    for (const row of batch) rows.push(row);
    if (rows.length > spreadsheetLimits.rows) throw new Refusal('spreadsheetTooLarge');
  }
  return rows;
}

/** So that the reading stops at the limit, and not at the end of the file. */
function* inChunks(bytes: Uint8Array) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

function refuseUnlessHeadingsMissing(error: unknown): CsvRow[] {
  if (errorCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA')
    throw new Refusal('spreadsheetNotUtf8');
  if (!(error instanceof UnreadableCsv)) throw error;

  const { fault, message: detail } = error;
  if (fault === 'headingRepeated') throw new Refusal('headingRepeated', { detail });
  if (fault === 'brokenRow') throw new Refusal('spreadsheetQuoteUnclosed', { detail });
  return [];
}
