import { useLingui } from '@lingui/react/macro';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatEuros } from '@telecom/contract/money';

import { useUser } from '../../api/session';
import type { ScreenProps, StackParams } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { describeLine } from '../holders/describe';
import { useLine } from '../lines/queries';
import { useTopUp } from './queries';
import { Receipt } from './Receipt';
import { TopUpForm } from './TopUpForm';

const loading = <Skeleton heights={[140, 220]} />;

export default function TopUpScreen({ route }: ScreenProps<'TopUp'>) {
  const { t } = useLingui();
  const navigation = useNavigation<NavigationProp<Pick<StackParams, 'TopUp'>>>();
  const { lineId, topUpId } = route.params;
  const query = useLine(lineId);
  const show = (shown?: string) => navigation.setParams({ topUpId: shown });

  return (
    <Screen
      title={t`Top-up`}
      subtitle={query.data && describeLine(query.data.number, query.data.holderName)}
      width="form"
    >
      {topUpId ? (
        <Outcome line={query.data} topUpId={topUpId} onRetry={show} />
      ) : (
        <QueryView query={query} loading={loading}>
          {(line) => <TopUpForm line={line} onAnswer={({ id }) => show(id)} />}
        </QueryView>
      )}{' '}
    </Screen>
  );
}

interface OutcomeProps {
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
          <Receipt topUp={topUp} note={credit && t`The credit is now ${credit}.`} />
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
