import { useLingui } from '@lingui/react/macro';
import type { CycleReport } from '@telecom/contract/features/usage/schemas';

import { useFormatDate } from '../../i18n/use-format-date';
import { DeepPanel } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { UsageFigures } from './UsageFigures';

export function CycleTotals({ report }: { report: CycleReport }) {
  const { totals, hiddenBefore, daysRemoved } = report;
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const day = hiddenBefore && formatDate(hiddenBefore, 'date');

  return (
    <DeepPanel>
      {/* Without its days, a total cannot be split between two holders. */}
      {!(daysRemoved && hiddenBefore) && <UsageFigures {...totals} />}
      {day && (
        <Text variant="caption" tone="muted">
          {t`Your history of this line starts on ${day}.`}
        </Text>
      )}
    </DeepPanel>
  );
}
