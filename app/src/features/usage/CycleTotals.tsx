import { useLingui } from '@lingui/react/macro';
import type { CycleReport } from '@telecom/contract/features/usage/schemas';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { useFormatDate } from '../../i18n/use-format-date';
import { Figure } from '../../ui/Figure';
import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function CycleTotals({ report: { totals, hiddenBefore } }: { report: CycleReport }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const abroad = formatData(totals.roamingDataMb);
  const day = hiddenBefore && formatDate(hiddenBefore, 'date');

  return (
    <DeepPanel>
      <Stack row wrap gap="lg" align="flex-start">
        <Figure
          label={t`Data used`}
          value={formatData(totals.dataMb)}
          note={totals.roamingDataMb > 0 ? t`${abroad} abroad` : undefined}
        />
        <Figure label={t`Minutes`} value={formatCount(totals.minutes)} />
        <Figure label={t`SMS`} value={formatCount(totals.sms)} />
      </Stack>
      {day && (
        <Text variant="caption" tone="muted">
          {t`Your history of this line starts on ${day}.`}
        </Text>
      )}
    </DeepPanel>
  );
}
