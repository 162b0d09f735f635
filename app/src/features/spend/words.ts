import { msg } from '@lingui/core/macro';
import type { Difference } from '@telecom/contract/features/spend/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatCount } from '@telecom/contract/quantity';

import { categoryNames } from '../invoices/words';

export type Cause = Difference['causes'][number];

export const causeNames = {
  ...categoryNames,
  newLines: msg`New lines`,
  ceasedLines: msg`Ceased lines`,
  offer: msg`Offer changes`,
  tax: msg`VAT`,
  notItemised: msg`Not itemised`,
};

export function explain({ cause, differenceCents, lineCount }: Cause) {
  if (differenceCents === 0) return msg`The changes cancel each other out.`;
  const amount = formatEuros(Math.abs(differenceCents));
  const count = formatCount(lineCount);
  const isMore = differenceCents > 0;

  if (cause === 'newLines' && isMore) {
    return lineCount === 1
      ? msg`One new line added ${amount} in fees.`
      : msg`${count} new lines added ${amount} in fees.`;
  }
  if (cause === 'ceasedLines' && !isMore) {
    return lineCount === 1
      ? msg`One line is no longer billed, which saves ${amount} in fees.`
      : msg`${count} lines are no longer billed, which saves ${amount} in fees.`;
  }
  if (cause === 'tax') return isMore ? msg`VAT rose by ${amount}.` : msg`VAT fell by ${amount}.`;
  if (cause === 'notItemised') {
    return msg`The items of the two invoices do not account for ${amount} of the difference.`;
  }
  if (lineCount === 0) {
    return isMore
      ? msg`The company’s own items cost ${amount} more.`
      : msg`The company’s own items cost ${amount} less.`;
  }
  if (lineCount === 1) {
    return isMore
      ? msg`You spent ${amount} more, with a change on one line.`
      : msg`You spent ${amount} less, with a change on one line.`;
  }
  return isMore
    ? msg`You spent ${amount} more, with changes on ${count} lines.`
    : msg`You spent ${amount} less, with changes on ${count} lines.`;
}
