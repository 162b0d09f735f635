import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Invoice } from '@telecom/contract/features/invoices/schemas';

import { Badge } from '../../ui/Badge';

const badges = {
  unpaid: { label: msg`Unpaid`, mood: 'warning' },
  overdue: { label: msg`Overdue`, mood: 'danger' },
  paid: { label: msg({ message: 'Paid', context: 'invoice' }), mood: 'positive' },
  creditNote: { label: msg`Credit note`, mood: 'accent' },
  zero: { label: msg`Nothing to pay`, mood: 'muted' },
} as const;

export function InvoiceBadge({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const { label, mood } = badgeOf(invoice);
  return <Badge label={t(label)} mood={mood} />;
}

function badgeOf({ status, amountCents }: Invoice) {
  if (amountCents > 0) return badges[status];
  return amountCents < 0 ? badges.creditNote : badges.zero;
}
