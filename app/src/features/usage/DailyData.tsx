import { useLingui } from '@lingui/react/macro';
import type { CycleReport } from '@telecom/contract/features/usage/schemas';
import { formatCount, formatData, MB_PER_GB } from '@telecom/contract/quantity';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';

import { useFormatDate } from '../../i18n/use-format-date';
import { BarChart } from '../../ui/BarChart';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Day = CycleReport['days'][number];

/** The cycle day by day, as a chart or in words. */
export function DailyData({ report }: { report: CycleReport }) {
  const { t } = useLingui();
  const [isList, setList] = useState(false);
  const daysInUse = report.days.filter((day) => day.dataMb + day.minutes + day.sms > 0);
  const latest = daysInUse.at(-1);
  const toggle = isList
    ? { label: t`Show as a chart`, icon: ChartColumn }
    : { label: t`Show as a list`, icon: List };

  return (
    <Section
      title={t`Data by day`}
      gap="sm"
      aside={latest && <IconButton {...toggle} onPress={() => setList(!isList)} />}
    >
      {!latest && (
        <Text tone="muted">
          {report.daysRemoved
            ? t`The day-by-day detail of this cycle is no longer kept.`
            : t`No usage in this cycle.`}
        </Text>
      )}
      {latest && !isList && <DayChart key={report.month} days={report.days} first={latest} />}
      {latest && isList && (
        <Stack>
          {daysInUse.map((day) => (
            <DayRow key={day.date} day={day} />
          ))}
        </Stack>
      )}
    </Section>
  );
}

function DayChart({ days, first }: { days: Day[]; first: Day }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const [selected, select] = useState(days.indexOf(first));
  const bars = days.map(({ date, dataMb, roamingDataMb }) => ({
    label: `${formatDate(date, 'fullDay')}: ${formatData(dataMb)}`,
    tick: formatDate(date, 'shortDay'),
    values: [dataMb - roamingDataMb, roamingDataMb],
  }));

  return (
    <BarChart
      label={t`Data by day`}
      series={[t`In Italy`, t`Abroad`]}
      bars={bars}
      format={formatData}
      unit={MB_PER_GB}
      selected={selected}
      onSelect={select}
    />
  );
}

function DayRow({ day }: { day: Day }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const [minutes, sms] = [formatCount(day.minutes), formatCount(day.sms)];
  const abroad = formatData(day.roamingDataMb);
  const details = [t`${minutes} min`, t`${sms} SMS`, day.roamingDataMb > 0 && t`${abroad} abroad`];
  return (
    <Row
      title={formatDate(day.date, 'fullDay')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Text variant="strong">{formatData(day.dataMb)}</Text>}
    />
  );
}
