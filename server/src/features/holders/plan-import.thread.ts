// Compares a spreadsheet with the company's lines.
import type { RowProblem } from '@telecom/contract/features/holders/rules';
import type { Holder, ImportResult } from '@telecom/contract/features/holders/schemas';

import type { ReadRow } from './read-import.thread.ts';
import type { Statement } from './read-row.ts';
import type { HolderChange } from './set-holders.ts';

const MOST_LISTED = 1000;

type Line = Holder & { id: string; number: string };

interface Match {
  row: ReadRow;
  line: Line;
  stated: Statement;
}

/** `linesJson` lists the lines that have these rows' numbers, the ceased ones last. */
export default function planImport(input: {
  sheet: string | null;
  rowsJson: string;
  linesJson: string;
}) {
  return compare(input.sheet, JSON.parse(input.rowsJson), JSON.parse(input.linesJson));
}

function compare(sheet: string | null, rows: ReadRow[], lines: Line[]) {
  const { matches, problems } = match(rows, lines);
  const changed = matches.filter(({ line, stated }) => !agree(line, applied(line, stated)));

  const result: ImportResult = {
    sheet,
    counts: {
      changed: changed.length,
      unchanged: matches.length - changed.length,
      unusable: problems.length,
    },
    changes: changed.slice(0, MOST_LISTED).map(({ row, line, stated }) => ({
      row: row.position,
      lineId: line.id,
      number: line.number,
      before: line,
      after: applied(line, stated),
    })),
    problems: problems.toSorted((a, b) => a.row - b.row).slice(0, MOST_LISTED),
  };
  const changes = changed.map(({ line, stated: { holderName, costCentre } }): HolderChange => ({
    lineId: line.id,
    holderName,
    costCentre,
  }));
  return { result, changes };
}

/** Gives at most one match for each line. */
function match(rows: ReadRow[], lines: Line[]) {
  const problems: ImportResult['problems'] = [];
  function reject({ position, written }: ReadRow, problem: RowProblem): [] {
    problems.push({ row: position, number: written, problem });
    return [];
  }

  const byNumber = Map.groupBy(lines, (line) => line.number);
  const all = rows.flatMap((row): Match[] => {
    const { stated } = row;
    if (typeof stated === 'string') return reject(row, stated);
    // A ceased line may share its number with a newer one, and an export lists both.
    const candidates = byNumber.get(stated.number) ?? [];
    const line = candidates.find(({ id }) => id === stated.lineId) ?? candidates[0];
    return line ? [{ row, line, stated }] : reject(row, 'unknownNumber');
  });

  const matches = [...Map.groupBy(all, ({ line }) => line).values()].flatMap((ofLine) =>
    ofLine.every(({ stated }) => agree(stated, ofLine[0]!.stated))
      ? ofLine.slice(0, 1)
      : ofLine.flatMap(({ row }) => reject(row, 'conflictingRows')),
  );
  return { matches, problems };
}

function applied(line: Holder, { holderName, costCentre }: Statement): Holder {
  return { holderName: holderName ?? line.holderName, costCentre: costCentre ?? line.costCentre };
}

function agree(a: Partial<Holder>, b: Partial<Holder>): boolean {
  return a.holderName === b.holderName && a.costCentre === b.costCentre;
}
