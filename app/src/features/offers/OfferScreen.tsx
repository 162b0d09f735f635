import { useLingui } from '@lingui/react/macro';

import type { ScreenProps } from '../../navigation/screen';
import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { describeLine } from '../holders/describe';
import { LineStatusNotice } from '../lines/LineStatus';
import { useLine } from '../lines/queries';
import { CurrentOffer } from './CurrentOffer';
import { LineOrders } from './LineOrders';
import { Options } from './Options';
import { usePlan } from './queries';

export default function OfferScreen({ route }: ScreenProps<'Offer'>) {
  const { t } = useLingui();
  const lineQuery = useLine(route.params.lineId);
  const planQuery = usePlan(route.params.lineId);
  const both = {
    ...(lineQuery.error ? lineQuery : planQuery),
    data: lineQuery.data && planQuery.data && { line: lineQuery.data, plan: planQuery.data },
    refetch: () => Promise.all([lineQuery.refetch(), planQuery.refetch()]),
  };

  return (
    <Screen
      refreshable
      title={t`Offer and options`}
      subtitle={lineQuery.data && describeLine(lineQuery.data.number, lineQuery.data.holderName)}
    >
      <QueryView query={both} loading={<Skeleton heights={[340, 160]} />}>
        {({ line, plan }) => (
          <>
            <LineStatusNotice status={line.status} />
            <Columns>
              <CurrentOffer line={line} plan={plan} />
              <>
                <LineOrders line={line} />
                <Options line={line} plan={plan} />
              </>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
