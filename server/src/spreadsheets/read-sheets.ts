// It takes seconds on a large file, so it is for a task of `runOnThread`.
import { spreadsheetLimits } from '@telecom/contract/features/holders/rules';
import readExcelFile, { type Row } from 'read-excel-file/node';

import { Refusal } from '../http/refusal.ts';
import { repackWithinLimits } from './repack.ts';

export interface CsvSheet {
  name: string | null;
  csv: Uint8Array;
}

const ZIP_SIGNATURE = 'PK\x03\x04';

/** The sheets of an XLSX or CSV file, all as CSV, so that one reader finds headings and rows. */
export async function readSheets(bytes: Uint8Array): Promise<CsvSheet[]> {
  const file = Buffer.from(bytes);
  if (file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) return readWorkbook(file);

  // Empty lines are no rows, but take as long to parse.
  const mostLines = 3 * spreadsheetLimits.rows;
  const lines = file.toString('latin1').split(/\r\n?|\n/, mostLines + 1);
  if (lines.length > mostLines) throw new Refusal('spreadsheetTooLarge');
  return [{ name: null, csv: file }];
}

async function readWorkbook(file: Buffer): Promise<CsvSheet[]> {
  const sheets = await repackWithinLimits(file)
    .then((repacked) => readExcelFile(repacked))
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('spreadsheetUnreadable');
    });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    csv: Buffer.from(data.map((row) => row.map(toCsvCell).join(',')).join('\n')),
  }));
}

function toCsvCell(cell: Row[number]): string {
  // What was typed is lost once a spreadsheet takes it for a date, as it does a code like 10-01.
  if (cell instanceof Date) return '#DATE!';
  return `"${String(cell ?? '').replaceAll('"', '""')}"`;
}
