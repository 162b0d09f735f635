import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { savingKinds } from '@telecom/contract/features/savings/rules';
import type { SavingsTotal } from '@telecom/contract/features/savings/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatCount } from '@telecom/contract/quantity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { apiQuery, pagedQuery } from '../../api/queries';
import type { ScreenProps, StackParams } from '../../navigation/screen';
import { Chips } from '../../ui/Chips';
import { Figure } from '../../ui/Figure';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { DeepPanel } from '../../ui/Section';
import { SavingRow } from './SavingRow';
import { SavingSheet } from './SavingSheet';
import { kindNames } from './words';

type Show = NonNullable<StackParams['Savings']>['show'];

export function SavingsScreen({ route: { params }, navigation }: ScreenProps<'Savings'>) {
  const { t } = useLingui();
  const kind = savingKinds.find((known) => known === params?.show);
  const showsKept = params?.show === 'kept';
  const { data: total } = useQuery(apiQuery('getSavingsTotal'));
  const savings = useInfiniteQuery(
    pagedQuery('listSavings', { query: { kind, show: showsKept ? 'kept' : 'open' } }),
  );
  const [openId, setOpenId] = useState<string>();
  const opened = savings.data?.find(({ id }) => id === openId);

  return (
    <Screen fixed refreshable width="reading" title={t`Savings`}>
      {total && (
        <Filter
          total={total}
          show={showsKept ? 'kept' : kind}
          onChange={(show) => navigation.setParams({ show })}
        />
      )}
      <PagedList
        key={params?.show}
        query={savings}
        header={total && !showsKept ? <Headline total={total} show={kind} /> : undefined}
        empty={
          <Message
            icon={CircleCheck}
            mood="positive"
            title={showsKept ? t`Nothing has been set aside` : t`No savings found`}
            text={t`A SIM is checked once it has three full cycles of usage.`}
          />
        }
      >
        {(saving) => <SavingRow saving={saving} onPress={() => setOpenId(saving.id)} />}
      </PagedList>
      {opened && <SavingSheet saving={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

interface Props {
  total: SavingsTotal;
  show: Show;
}

function Headline({ total, show }: Props) {
  const { t } = useLingui();
  const sum = show ? total.kinds.find(({ kind }) => kind === show) : total;
  if (!sum?.count) return null;
  return (
    <DeepPanel>
      <Figure
        large
        label={t`You could save, each year`}
        value={formatEuros(sum.yearlyCents)}
        note={t`From the last three full cycles, at today’s fees.`}
      />
    </DeepPanel>
  );
}

function Filter({
  total: { kinds, keptCount },
  show,
  onChange,
}: Props & { onChange: (show: Show) => void }) {
  const { t } = useLingui();
  const choice = (value: Show, name: string, count: number) => ({
    value,
    label: `${name} · ${formatCount(count)}`,
  });
  const choices = kinds.map(({ kind, count }) => choice(kind, t(kindNames[kind]), count));
  if (keptCount > 0) choices.push(choice('kept', t`Kept`, keptCount));
  if (choices.length === 0 && !show) return null;

  return (
    <Chips<Show>
      scrolls
      label={t`Category`}
      choices={[{ value: undefined, label: t`All savings` }, ...choices]}
      value={show}
      onChange={onChange}
    />
  );
}
