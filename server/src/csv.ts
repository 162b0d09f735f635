// Reads CSV as spreadsheets save it: any usual separator, titles above the headings, any letter case.
import { pipeline } from 'node:stream';

import { spellingKey } from '@telecom/contract/spelling';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 50;
const LONGEST_ROW = 64 * 1024;

const leniently = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: LONGEST_ROW,
};

/** The file as a whole cannot be read. The message names the cause. */
export class UnreadableCsv extends Error {
  readonly fault?: 'brokenRow' | 'headingRepeated' | 'headingsMissing';

  constructor(message: string, fault?: UnreadableCsv['fault']) {
    super(message);
    this.fault = fault;
  }
}

export interface CsvColumn {
  name: string;
  /** Other headings that it goes by. */
  aliases?: readonly string[];
  isOptional?: boolean;
}

export interface CsvRow {
  /** The row's number in a spreadsheet. */
  position: number;
  /** Trimmed text by column name. An empty cell is undefined. */
  cells: Record<string, string | undefined>;
  /** It runs past the last heading, as when a value holds a separator and has no quotes. */
  isTooLong: boolean;
}

/** Gives the rows below the headings in batches of bounded size, without the empty ones. */
export async function* readCsv(
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  columns: CsvColumn[],
): AsyncGenerator<CsvRow[]> {
  const text = decode(bytes);
  const opening = await readOpening(text);
  const { delimiter, headingRow, width, indexes } = findLayout(opening, columns);

  async function* wholeText() {
    yield opening;
    yield* text;
  }

  let position = 0;
  for await (const records of readRecords(wholeText(), delimiter)) {
    const rows: CsvRow[] = [];
    for (const record of records) {
      const filled = filledWidth(record);
      if (++position <= headingRow || filled === 0) continue;
      const cells: CsvRow['cells'] = {};
      for (const { name, index } of indexes) cells[name] = record[index]?.trim() || undefined;
      rows.push({ position, cells, isTooLong: filled > width });
    }
    if (rows.length > 0) yield rows;
  }
}

async function* decode(bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

async function readOpening(text: AsyncIterator<string>): Promise<string> {
  let opening = '';
  while (opening.length < LONGEST_ROW) {
    const { done, value } = await text.next();
    if (done) break;
    opening += value;
  }
  return opening;
}

/** Gives a chunk's records together, since awaiting each would cost as much as parsing it. */
async function* readRecords(text: AsyncIterable<string>, delimiter: string) {
  // A failure of either end reaches the loop below, so the callback has nothing to do.
  const parser = pipeline(text, parse({ ...leniently, delimiter }), () => {});
  try {
    for await (const first of parser) {
      const records: string[][] = [first];
      for (let left = parser.readableLength; left > 0; left--) records.push(parser.read());
      yield records;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = parser.info.records + 1;
    throw new UnreadableCsv(
      `Row ${row} opens a quotation mark and never closes it, or is too long.`,
      'brokenRow',
    );
  }
}

/** The headings are the first row that names every needed column, under any of the separators. */
function findLayout(opening: string, columns: CsvColumn[]) {
  const needed = columns.filter((column) => !column.isOptional).map((column) => column.name);
  const byHeading = new Map(
    columns.flatMap(({ name, aliases = [] }) =>
      [name, ...aliases].map((heading) => [spellingKey(heading), name]),
    ),
  );
  let fewestMissing = needed;

  for (const delimiter of SEPARATORS) {
    const options = { ...leniently, delimiter, skip_records_with_error: true };
    for (const [row, record] of parseAll(opening, { ...options, to: MOST_TITLE_ROWS }).entries()) {
      const names = record.map((heading) => byHeading.get(spellingKey(heading)));
      const missing = needed.filter((name) => !names.includes(name));
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;

      const repeated = names.find((name, index) => name && names.indexOf(name) < index);
      if (repeated)
        throw new UnreadableCsv(
          `Two columns are headed ${repeated}: remove one.`,
          'headingRepeated',
        );
      const indexes = names.flatMap((name, index) => (name ? [{ name, index }] : []));
      return { delimiter, headingRow: row + 1, width: filledWidth(record), indexes };
    }
  }
  throw new UnreadableCsv(
    `The file needs a row with the headings ${needed.join(', ')}. Missing: ${fewestMissing.join(', ')}.`,
    'headingsMissing',
  );
}

function filledWidth(record: string[]): number {
  return record.findLastIndex((cell) => cell.trim() !== '') + 1;
}
