import type { UseQueryResult } from '@tanstack/react-query';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { ReactNode } from 'react';

import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { LineOrders } from '../offers/LineOrders';
import { CycleUsage } from '../usage/CycleUsage';
import { ForecastNotices } from '../usage/ForecastNotices';
import { LineHeadline } from './LineHeadline';
import { LineMenu } from './LineMenu';
import { LineStatusNotice } from './LineStatus';

interface Props {
  query: UseQueryResult<LineSummary>;
  /** Further sections, which follow the menu. */
  children?: ReactNode;
}

/** How a line is doing, for its holder and for a manager alike. */
export function LineOverview({ query, children }: Props) {
  return (
    <QueryView query={query} loading={<Skeleton heights={[240, 280]} />}>
      {(line) => (
        <>
          <LineStatusNotice status={line.status} />
          {line.status !== 'ceased' && <LineHeadline line={line} />}
          <ForecastNotices line={line} />
          <Columns>
            <CycleUsage line={line} />
            <>
              <LineOrders line={line} />
              <LineMenu line={line} />
              {children}
            </>
          </Columns>
        </>
      )}
    </QueryView>
  );
}
