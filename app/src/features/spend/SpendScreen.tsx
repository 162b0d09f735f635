import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import type { Grouping } from '@telecom/contract/features/spend/rules';
import type { SpendMonth } from '@telecom/contract/features/spend/schemas';
import { formatEuros, sumOf } from '@telecom/contract/money';
import ChartColumn from 'lucide-react-native/icons/chart-column';

import { apiQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Chips } from '../../ui/Chips';
import { Columns } from '../../ui/Columns';
import { Figure } from '../../ui/Figure';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DeepPanel } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { categoryNames } from '../invoices/words';
import { MonthDetail } from './MonthDetail';
import { SpendChart, type NamedMonth } from './SpendChart';

export function SpendScreen({ route: { params }, navigation }: ScreenProps<'Spend'>) {
  const { t } = useLingui();
  const by = params?.by === 'costCentre' ? 'costCentre' : 'category';
  const query = useQuery(apiQuery('getSpend', { query: { by } }));

  function nameOf(part: string | null) {
    const category = by === 'category' && invoiceCategories.find((known) => known === part);
    return category ? t(categoryNames[category]) : (part ?? t`No cost centre`);
  }

  function inWords(month: SpendMonth): NamedMonth {
    const parts = month.parts.map((part) => ({ ...part, name: nameOf(part.name) }));
    const rest = { name: t`Not itemised`, netCents: month.notItemisedCents };
    return { ...month, parts: rest.netCents === 0 ? parts : [...parts, rest] };
  }

  return (
    <Screen refreshable title={t`Spend over time`}>
      <Chips<Grouping>
        scrolls
        label={t`Divide the spend`}
        choices={[
          { value: 'category', label: t`Categories` },
          { value: 'costCentre', label: t`Cost centres` },
        ]}
        value={by}
        onChange={(grouping) => navigation.setParams({ by: grouping })}
      />
      <QueryView query={query} loading={<Skeleton heights={[136, 340]} />}>
        {({ months }) => (
          <Year
            months={months.map(inWords)}
            chosen={params?.month}
            onChoose={(month) => navigation.setParams({ month })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface YearProps {
  months: NamedMonth[];
  chosen: string | undefined;
  onChoose: (month?: string) => void;
}

function Year({ months, chosen, onChoose }: YearProps) {
  const { t } = useLingui();
  const billed = months.filter(({ invoices }) => invoices.length > 0);
  const shown = months.find(({ month }) => month === chosen) ?? billed.at(-1);
  if (!shown || billed.length === 0) {
    return <Message icon={ChartColumn} title={t`No invoices in the last twelve months`} />;
  }

  const totalCents = sumOf(months, 'totalCents');
  const average = formatEuros(Math.round(totalCents / billed.length));
  return (
    <Columns>
      <>
        <DeepPanel>
          <Figure
            large
            label={t`Twelve months, VAT included`}
            value={formatEuros(totalCents)}
            note={t`${average} a month on average`}
          />
        </DeepPanel>
        <SpendChart
          months={months}
          selected={months.indexOf(shown)}
          onSelect={(index) => onChoose(months[index]?.month)}
        />
      </>
      <MonthDetail {...shown} />
    </Columns>
  );
}
