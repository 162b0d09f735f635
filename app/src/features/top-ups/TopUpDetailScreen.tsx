import { useLingui } from '@lingui/react/macro';

import type { ScreenProps } from '../../navigation/screen';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { useTopUp } from './queries';
import { Receipt } from './Receipt';

export function TopUpDetailScreen({ route }: ScreenProps<'TopUpDetail'>) {
  const { t } = useLingui();
  return (
    <Screen refreshable title={t`Top-up details`} width="form">
      <QueryView query={useTopUp(route.params.topUpId)} loading={<Skeleton heights={[180, 260]} />}>
        {(topUp) => <Receipt topUp={topUp} />}
      </QueryView>
    </Screen>
  );
}
