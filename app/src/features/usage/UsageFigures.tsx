import { useLingui } from '@lingui/react/macro';
import type { UsageAmounts } from '@telecom/contract/features/usage/schemas';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { Figure } from '../../ui/Figure';
import { Stack } from '../../ui/Stack';

export function UsageFigures({ dataMb, roamingDataMb, minutes, sms }: UsageAmounts) {
  const { t } = useLingui();
  const abroad = formatData(roamingDataMb);
  return (
    <Stack row wrap gap="lg" align="flex-start">
      <Figure
        label={t`Data used`}
        value={formatData(dataMb)}
        note={roamingDataMb > 0 ? t`${abroad} abroad` : undefined}
      />
      <Figure label={t`Minutes`} value={formatCount(minutes)} />
      <Figure label={t`SMS`} value={formatCount(sms)} />
    </Stack>
  );
}
