import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { TopUpAmountCents } from '@telecom/contract/features/top-ups/rules';
import { formatEuros } from '@telecom/contract/money';
import { useState } from 'react';

import { useUser } from '../../api/session';
import type { ScreenProps } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { LineFrame } from '../lines/LineFrame';
import { useLine } from '../lines/queries';
import { useTopUp } from './queries';
import { Receipt } from './Receipt';
import { TopUpForm } from './TopUpForm';

const loading = <Skeleton heights={[140, 220]} />;

export function TopUpScreen({ route, navigation }: ScreenProps<'TopUp'>) {
  const { t } = useLingui();
  const { lineId, topUpId } = route.params;
  const query = useLine(lineId);
  // It outlives the form, so that another try after a failure is for the same amount.
  const [amountCents, setAmountCents] = useState<TopUpAmountCents>(1000);
  const show = (shown?: string) => navigation.setParams({ topUpId: shown });

  return (
    <LineFrame title={t`Top-up`} lineId={lineId} width="form">
      {topUpId ? (
        <Outcome
          line={query.isFetching || query.isError ? undefined : query.data}
          topUpId={topUpId}
          onRetry={show}
        />
      ) : (
        <QueryView query={query} loading={loading}>
          {(line) => (
            <TopUpForm
              line={line}
              amountCents={amountCents}
              onChangeAmount={setAmountCents}
              onAnswer={({ id }) => show(id)}
            />
          )}
        </QueryView>
      )}
    </LineFrame>
  );
}

interface OutcomeProps {
  /** Only while it is current: the credit from before the payment would invite another. */
  line: LineSummary | undefined;
  topUpId: string;
  onRetry: () => void;
}

function Outcome({ line, topUpId, onRetry }: OutcomeProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { role } = useUser();
  // Each goes to where the new credit shows: a manager came from the line.
  const close = () =>
    role === 'employee'
      ? navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
      : navigation.goBack();
  const credit = line && formatEuros(line.creditCents ?? 0);
  return (
    <QueryView query={useTopUp(topUpId)} loading={loading}>
      {(topUp) => (
        <>
          <Receipt
            topUp={topUp}
            note={credit ? t`The credit is now ${credit}.` : t`It has been added to the credit.`}
          />
          {topUp.status === 'failed' && <Button label={t`Try again`} onPress={onRetry} />}
          <Button
            variant={topUp.status === 'succeeded' ? 'primary' : 'quiet'}
            label={t`Close`}
            onPress={close}
          />
        </>
      )}
    </QueryView>
  );
}
