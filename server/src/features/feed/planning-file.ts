import { z } from 'zod';

import { readCsv, UnreadableCsv, type CsvRow } from '../../csv.ts';
import { lock, queryBuilderOn, type Tx } from '../../db/database.ts';
import { describeIssues, readableIssues } from '../../describe-issues.ts';
import type { Importer, ImportStep } from './importer.ts';

const MOST_REJECTIONS = 100;
const TOO_LONG = 'has more cells than there are headings: quote any value that holds the separator';

export interface PlanningRow<Record> {
  position: number;
  record: Record;
}

export interface Replacing<Record> {
  tx: Tx;
  /** Ends by throwing if any row was not valid. */
  batches: AsyncIterable<PlanningRow<Record>[]>;
  /** Reports a row, and undoes the whole import. */
  reject: (position: number, reason: string) => void;
}

interface PlanningFile<Schema extends z.ZodObject> {
  /** Imports with the same subject wait for each other. */
  subject: string;
  record: Schema;
  aliases: { [Column in keyof Schema['shape']]?: string[] };
  /** Replaces what is stored, and says whether it now differs. */
  replace: (replacing: Replacing<z.output<Schema>>) => Promise<boolean>;
}

class Undo extends Error {}

/** Imports a CSV file that replaces its predecessor all at once, or not at all. */
export function planningImporter<Schema extends z.ZodObject>(file: PlanningFile<Schema>): Importer {
  const schema = z.compile(file.record);
  const columns = Object.entries(file.record.shape).map(([name, field]) => ({
    name,
    aliases: file.aliases[name],
    isOptional: z.safeParse(field, undefined).success,
  }));

  return async ({ pool }, { bytes }, report) => {
    const rejections: ImportStep['rejections'] = [];
    let loaded = 0;

    function reject(position: number, reason: string) {
      const isLast = rejections.length + 1 === MOST_REJECTIONS;
      rejections.push({ position, reason: isLast ? `${reason} (checking stopped here)` : reason });
      if (isLast) throw new Undo();
    }

    function keepValid(rows: CsvRow[]) {
      const valid: PlanningRow<z.output<Schema>>[] = [];
      for (const { position, cells, isTooLong } of rows) {
        const { data, error } = schema.safeParse(cells, readableIssues);
        if (isTooLong) reject(position, TOO_LONG);
        else if (error) reject(position, describeIssues(error));
        else valid.push({ position, record: data });
      }
      loaded += valid.length;
      return valid;
    }

    async function* batches() {
      for await (const rows of readCsv(bytes, columns)) yield keepValid(rows);
      if (rejections.length > 0) throw new Undo();
      if (loaded === 0) throw new UnreadableCsv('The file has no rows below its headings.');
    }

    async function replace(tx: Tx) {
      await lock(tx, `planning ${file.subject}`);
      const hasChanged = await file.replace({ tx, batches: batches(), reject });
      if (rejections.length > 0) throw new Undo();
      return hasChanged;
    }

    try {
      const hasChanged = await queryBuilderOn(pool).transaction().execute(replace);
      report({ loaded, changed: hasChanged ? loaded : 0, rejections });
    } catch (error) {
      if (!(error instanceof Undo)) throw error;
      report({ loaded: 0, changed: 0, rejections });
    }
  };
}
