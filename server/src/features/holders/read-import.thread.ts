import { LONGEST_LABEL } from '@telecom/contract/features/holders/rules';

import { Refusal } from '../../http/refusal.ts';
import { findTable } from './find-table.ts';
import { readRow } from './read-row.ts';

export interface ReadRow {
  position: number;
  /** The number as the spreadsheet has it. */
  written: string;
  stated: ReturnType<typeof readRow>;
}

/** Gives the rows and their numbers as JSON, which the event loop hands on without parsing it. */
export default async function readImport(bytes: Uint8Array) {
  try {
    const table = await findTable(bytes);
    const rows = table.rows.map((row): ReadRow => ({
      position: row.position,
      written: row.cells.number?.slice(0, LONGEST_LABEL) ?? '',
      stated: readRow(row),
    }));
    const numbers = rows.flatMap(({ stated }) => (typeof stated === 'string' ? [] : stated.number));
    const [rowsJson, numbersJson] = [JSON.stringify(rows), JSON.stringify(numbers)];
    return { table: { sheet: table.sheet, rowsJson, numbersJson } };
  } catch (error) {
    // An error loses its class on the way back from a thread.
    if (error instanceof Refusal) return { refusal: { code: error.code, options: error.options } };
    throw error;
  }
}
