import { useLingui } from '@lingui/react/macro';
import { daysBetween } from '@telecom/contract/calendar';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatData } from '@telecom/contract/quantity';

import { useFormatDate } from '../../i18n/use-format-date';
import { Figure } from '../../ui/Figure';
import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { TopUpAction } from '../top-ups/TopUpAction';

/** What people open the app for: data left, credit and the renewal date. */
export function LineHeadline({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const days = daysBetween(line.today, line.renewsOn);

  return (
    <DeepPanel>
      <Stack row wrap gap="xl" align="flex-end">
        <Stack style={{ flexGrow: 1, flexBasis: 260 }}>
          <DataLeft {...line} />
        </Stack>
        <Stack row wrap gap="xl" align="flex-start" style={{ flexGrow: 1, flexBasis: 260 }}>
          {line.creditCents !== null && (
            <Figure label={t`Credit`} value={formatEuros(line.creditCents)} />
          )}
          <Figure
            label={t`Renews`}
            value={formatDate(line.renewsOn, 'shortDay')}
            note={days === 1 ? t`tomorrow` : t`in ${days} days`}
          />
        </Stack>
      </Stack>
      <TopUpAction line={line} />
    </DeepPanel>
  );
}

function DataLeft({ usage, offerName }: LineSummary) {
  const { t } = useLingui();
  const { used, total } = usage.data;
  if (!total) {
    const value = total === null ? t`Unlimited` : t`Not included`;
    return <Figure large label={t`Data`} value={value} note={offerName} />;
  }
  const allowance = formatData(total);
  return (
    <Figure
      large
      label={t`Data left`}
      value={formatData(Math.max(0, total - used))}
      note={[t`of ${allowance}`, offerName].join(' · ')}
    />
  );
}
