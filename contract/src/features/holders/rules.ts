/** Of a holder's name or a cost centre. */
export const LONGEST_LABEL = 100;

const MB = 1024 * 1024;

/** `spreadsheetTooLarge` and docs/using.md state these. */
export const spreadsheetLimits = { rows: 100_000, bytes: 20 * MB, unpackedBytes: 100 * MB };

export function tidyLabel(typed: string): string {
  return typed.normalize().replace(/\s+/g, ' ').trim();
}

const signsOfDamage = [
  /[\p{Cc}\ufffd-\uffff]/u,
  // UTF-8 that was once read as Windows-1252: NiccolÃ², Dâ€™Angelo.
  /Ã[\u00a1-\u00bf]|[a-z]Ã|â€/,
  // A formula's error: #N/D, #RIF!, #NAME?.
  /^#(N\/[AD]|[A-Z/0]+[!?])$/,
  /^\d([.,]\d+)?E\+\d+$/i,
];

/** Whether a tidied label shows that some program has mangled it. */
export function looksDamaged(label: string): boolean {
  return signsOfDamage.some((sign) => sign.test(label));
}

export const rowProblems = [
  'missingNumber',
  'damagedNumber',
  'invalidNumber',
  'unknownNumber',
  'conflictingRows',
  'damagedText',
  'textTooLong',
  'tooManyCells',
] as const;
export type RowProblem = (typeof rowProblems)[number];
