import {
  LONGEST_LABEL,
  looksDamaged,
  tidyLabel,
  type RowProblem,
} from '@telecom/contract/features/holders/rules';
import { toE164 } from '@telecom/contract/phone';

import type { CsvRow } from '../../csv.ts';

/** What a row says. An empty cell says nothing, and is undefined. */
export interface Statement {
  number: string;
  lineId?: string;
  holderName?: string;
  costCentre?: string;
}

export function readRow({ cells, isTooLong }: CsvRow): Statement | RowProblem {
  if (!cells.number) return 'missingNumber';
  if (/^[+\d.,]+E[+-]?\d+$/i.test(cells.number)) return 'damagedNumber';
  if (isTooLong) return 'tooManyCells';

  const written = withoutCellFormat(cells.number);
  const number = toE164(written);
  if (!number) return hasLostItsZero(written) ? 'damagedNumber' : 'invalidNumber';

  const labels = [holderOf(cells), cells.costCentre].map((label) => tidyLabel(label ?? ''));
  if (labels.some(looksDamaged)) return 'damagedText';
  if (labels.some((label) => label.length > LONGEST_LABEL)) return 'textTooLong';

  const [holderName, costCentre] = labels.map((label) => label || undefined);
  return { number, lineId: cells.lineId, holderName, costCentre };
}

/** Undoes what loses no digit: `'347…`, `="347…"`, `3,471,112,233` and `3471112233,00`. */
function withoutCellFormat(cell: string): string {
  return cell
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d{9,}|\d{1,3}(?:[., ]\d{3}){3,})[.,]00?$/, '$1')
    .replace(/,(?=\d{3}(,|$))/g, '');
}

/** A fixed line's number that was taken for a quantity. */
function hasLostItsZero(written: string): boolean {
  return /^[124-9]\d{6,9}$/.test(written);
}

/** Beside Nome and Cognome, a column such as Dipendente tends to hold a staff number. */
function holderOf(cells: CsvRow['cells']): string | undefined {
  const hasBothNames = 'firstName' in cells && 'surname' in cells;
  if ('holder' in cells && !hasBothNames) return cells.holder;
  return `${cells.firstName ?? ''} ${cells.surname ?? ''}`;
}
