import { useLingui } from '@lingui/react/macro';
import { addDays } from '@telecom/contract/calendar';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { useFormatDate } from '../../i18n/use-format-date';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { UsageBar } from './UsageBar';

export function CycleUsage({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { data, roamingData, minutes, sms } = line.usage;
  const period = [line.cycleStartsOn, addDays(line.renewsOn, -1)].map((day) =>
    formatDate(day, 'shortDay'),
  );
  const goesAbroad = roamingData.total !== 0 || roamingData.used > 0;

  return (
    <Section
      title={t`Usage`}
      aside={
        <Text variant="caption" tone="muted">
          {period.join(' – ')}
        </Text>
      }
    >
      <UsageBar label={t`Data`} allowance={data} format={formatData} />
      {goesAbroad && (
        <UsageBar label={t`Of which abroad`} allowance={roamingData} format={formatData} />
      )}
      <UsageBar label={t`Minutes`} allowance={minutes} format={formatCount} />
      <UsageBar label={t`SMS`} allowance={sms} format={formatCount} />
      <Freshness line={line} />
    </Section>
  );
}

function Freshness({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const moment = line.syncedAt && formatDate(line.syncedAt, 'moment');
  const day = line.lastUsageOn && formatDate(line.lastUsageOn, 'shortDay');
  const sentences = [
    moment && t`Figures as of ${moment}.`,
    day ? t`Latest usage: ${day}.` : t`No usage in this cycle yet.`,
  ];
  return (
    <Text variant="caption" tone="muted">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
