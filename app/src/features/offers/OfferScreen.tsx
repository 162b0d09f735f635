import { useLingui } from '@lingui/react/macro';

import type { ScreenProps } from '../../navigation/screen';
import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { LineFrame } from '../lines/LineFrame';
import { LineStatusNotice } from '../lines/LineStatus';
import { useLine } from '../lines/queries';
import { CurrentOffer } from './CurrentOffer';
import { LineOrders } from './LineOrders';
import { Options } from './Options';
import { useLatestOrders, usePlan } from './queries';

export function OfferScreen({ route }: ScreenProps<'Offer'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const lineQuery = useLine(lineId);
  const planQuery = usePlan(lineId);
  // The parts below would ask for the orders only once they are drawn.
  useLatestOrders(lineId);
  const both = {
    ...(lineQuery.error ? lineQuery : planQuery),
    data: lineQuery.data && planQuery.data && { line: lineQuery.data, plan: planQuery.data },
    refetch: () => Promise.all([lineQuery.refetch(), planQuery.refetch()]),
  };

  return (
    <LineFrame refreshable title={t`Offer and options`} lineId={lineId}>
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
    </LineFrame>
  );
}
