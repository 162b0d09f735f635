import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import {
  thresholdMetrics,
  type ThresholdMetric,
} from '@telecom/contract/features/notifications/rules';
import type { Threshold } from '@telecom/contract/features/notifications/schemas';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { call } from '../../api/call';
import { apiQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LineFrame } from '../lines/LineFrame';
import { useLine } from '../lines/queries';
import { PermissionBanner } from './PermissionBanner';
import { SavedSwitch } from './SavedSwitch';

export function ThresholdsScreen({ route }: ScreenProps<'Thresholds'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const line = useLine(lineId).data;
  const query = useQuery(apiQuery('listThresholds', { params: { lineId } }));
  const settings = useQuery(apiQuery('getNotificationSettings')).data;

  return (
    <LineFrame title={t`Thresholds`} lineId={lineId} width="reading">
      <PermissionBanner />
      <QueryView query={query} loading={<Skeleton heights={[180, 180, 180]} />}>
        {({ items }) => (
          <>
            {settings?.types.threshold === false ? (
              <Notice mood="warning" text={t`Usage alerts are off in Settings, so none is sent.`} />
            ) : (
              <Text tone="muted">{t`Each alert comes once, and starts afresh at the renewal.`}</Text>
            )}
            {thresholdMetrics.map((metric) => (
              <MetricSection
                key={metric}
                lineId={lineId}
                metric={metric}
                usage={line?.usage}
                thresholds={items.filter((threshold) => threshold.metric === metric)}
              />
            ))}
          </>
        )}
      </QueryView>
    </LineFrame>
  );
}

interface MetricProps {
  lineId: string;
  metric: ThresholdMetric;
  usage: LineSummary['usage'] | undefined;
  thresholds: Threshold[];
}

function MetricSection({ lineId, metric, usage, thresholds }: MetricProps) {
  const { t } = useLingui();
  const title = { data: t`Data`, minutes: t`Minutes`, sms: t`SMS` }[metric];
  const total = usage?.[metric].total;

  function explain(percent: number) {
    if (total === undefined) return undefined;
    if (total === null) return t`No alert while unlimited`;
    if (total === 0) return t`No alert while not included`;
    const format = metric === 'data' ? formatData : formatCount;
    const amount = format(Math.ceil((total * percent) / 100));
    const allowance = format(total);
    return t`When you reach ${amount} of ${allowance}`;
  }

  return (
    <Stack role="group" aria-label={title}>
      <Section title={title} gap="xs">
        {thresholds.map(({ percent, enabled }) => (
          <SavedSwitch
            key={percent}
            title={percent === 100 ? t`At 100%` : t`At 80%`}
            subtitle={explain(percent)}
            isOn={enabled}
            save={(isOn) =>
              call('setThreshold', { params: { lineId }, body: { metric, percent, enabled: isOn } })
            }
          />
        ))}
      </Section>
    </Stack>
  );
}
