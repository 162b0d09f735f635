import { useLingui } from '@lingui/react/macro';
import type { InvoiceSummary } from '@telecom/contract/features/invoices/schemas';
import { formatEuros } from '@telecom/contract/money';

import { Notice } from '../../ui/Notice';

/** Says so when the rows that billing has sent do not account for the whole invoice. */
export function RowsNotice({ invoice }: { invoice: InvoiceSummary }) {
  const { t } = useLingui();
  const { categories, missingRows, unexplainedCents } = invoice;
  if (categories.length === 0) return null;

  const sentences = [];
  if (missingRows === 1) sentences.push(t`One item is still missing.`);
  if (missingRows > 1) sentences.push(t`${missingRows} items are still missing.`);

  if (unexplainedCents === null) {
    sentences.push(t`The VAT is not stated, so the items cannot be checked against the total.`);
  } else if (unexplainedCents !== 0) {
    const gap = formatEuros(Math.abs(unexplainedCents));
    sentences.push(
      unexplainedCents > 0
        ? t`The items add up to ${gap} less than the net amount.`
        : t`The items add up to ${gap} more than the net amount.`,
    );
  }
  return sentences.length > 0 && <Notice mood="warning" text={sentences.join(' ')} />;
}
