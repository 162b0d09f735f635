import { useLingui } from '@lingui/react/macro';
import type { BulkChange } from '@telecom/contract/features/bulk-changes/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatCount } from '@telecom/contract/quantity';

import { useFormatDate } from '../../i18n/use-format-date';
import { Facts } from '../../ui/Facts';
import { Figure } from '../../ui/Figure';
import { Meter } from '../../ui/Meter';
import { DeepPanel } from '../../ui/Section';

export function Progress({ change: { type, counts, feeCents, endsOn } }: { change: BulkChange }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const ordered = counts.pending + counts.done + counts.rejected;
  const [done, total, pending] = [counts.done, ordered, counts.pending].map(formatCount);
  const progress =
    counts.pending > 0
      ? t`Waiting for confirmation: ${pending}. You can leave this page.`
      : t`Every line has its outcome.`;

  return (
    <DeepPanel>
      <Figure large label={t`Lines changed`} value={t`${done} of ${total}`} note={progress} />
      <Meter share={1 - counts.pending / Math.max(1, ordered)} label={progress} />
      <Facts
        facts={[
          [
            type === 'addOption' ? t`Total cost a month` : t`Total saving a month`,
            formatEuros((counts.pending + counts.done) * feeCents),
          ],
          [t`Last day`, endsOn && formatDate(endsOn, 'date')],
        ]}
      />
    </DeepPanel>
  );
}
