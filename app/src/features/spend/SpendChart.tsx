import { useLingui } from '@lingui/react/macro';
import type { SpendMonth } from '@telecom/contract/features/spend/schemas';
import { formatEuros, sumOf } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { BarChart } from '../../ui/BarChart';
import { Section } from '../../ui/Section';
import { useSeriesColors } from '../../ui/theme';

/** A month whose parts have the names that the screen shows. */
export type NamedMonth = Omit<SpendMonth, 'parts'> & {
  parts: { name: string; netCents: number }[];
};

interface Props {
  months: NamedMonth[];
  selected: number;
  onSelect: (index: number) => void;
}

export function SpendChart({ months, selected, onSelect }: Props) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const mostSeries = useSeriesColors().length;

  const names = largestFirst(months);
  const own = names.length > mostSeries ? names.slice(0, mostSeries - 1) : names;
  const series = own.map((name) => ({ label: name, names: [name] }));
  if (own.length < names.length)
    series.push({ label: t`All others`, names: names.slice(own.length) });

  const bars = months.map(({ month, parts }) => ({
    label: formatDate(`${month}-01`, 'month'),
    tick: formatDate(`${month}-01`, 'shortMonth'),
    values: series.map((each) =>
      sumOf(
        parts.filter(({ name }) => each.names.includes(name)),
        'netCents',
      ),
    ),
  }));
  return (
    <Section title={t`Each month, before VAT`}>
      <BarChart
        ignoresHover
        label={t`Each month, before VAT`}
        series={series.map(({ label }) => label)}
        bars={bars}
        format={formatEuros}
        formatRound={(cents) => formatEuros(cents).replace(/,00$/, '')}
        unit={100}
        selected={selected}
        onSelect={onSelect}
      />
    </Section>
  );
}

function largestFirst(months: NamedMonth[]): string[] {
  const sizes = new Map<string, number>();
  for (const { name, netCents } of months.flatMap(({ parts }) => parts)) {
    sizes.set(name, (sizes.get(name) ?? 0) + Math.abs(netCents));
  }
  return [...sizes].sort(([, a], [, b]) => b - a).map(([name]) => name);
}
