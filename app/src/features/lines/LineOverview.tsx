import type { UseQueryResult } from '@tanstack/react-query';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { ReactNode } from 'react';

import { Columns } from '../../ui/Columns';
import { useHasRoom } from '../../ui/pane';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { LostSimNotice } from '../custody/LostSimNotice';
import { useBlockStatus } from '../custody/queries';
import { LineOrders } from '../offers/LineOrders';
import { useLatestOrders } from '../offers/queries';
import { usePendingTopUps } from '../top-ups/queries';
import { CycleUsage } from '../usage/CycleUsage';
import { ForecastNotices } from '../usage/ForecastNotices';
import { LineHeadline } from './LineHeadline';
import { LineMenu } from './LineMenu';
import { LineStatusNotice } from './LineStatus';
import { useLine } from './queries';
import { useMenuNotes } from './use-menu-notes';

/** The line, asked for together with what the overview's parts would ask for only after it. */
export function useLineOverview(lineId: string) {
  useBlockStatus(lineId);
  useLatestOrders(lineId);
  usePendingTopUps(lineId);
  useMenuNotes(lineId);
  return useLine(lineId);
}

interface Props {
  query: UseQueryResult<LineSummary>;
  /** Further sections, which go beside the menu, or on a phone after it. */
  children?: ReactNode;
}

/** How a line is doing, for its holder and for a manager alike. */
export function LineOverview({ query, children }: Props) {
  const hasRoom = useHasRoom();
  return (
    <QueryView query={query} loading={<Skeleton heights={[240, 280]} />}>
      {(line) => (
        <>
          <Standing line={line} />
          {line.status !== 'ceased' && <LineHeadline line={line} />}
          <ForecastNotices line={line} />
          <Columns>
            <>
              <CycleUsage line={line} />
              <LineOrders line={line} />
              {hasRoom && children}
            </>
            <>
              <LineMenu line={line} />
              {!hasRoom && children}
            </>
          </Columns>
        </>
      )}
    </QueryView>
  );
}

/** Billing calls a lost SIM's line active or suspended, which would tell its holder too little. */
function Standing({ line: { id, status } }: { line: LineSummary }) {
  const block = useBlockStatus(id);
  if (block && status !== 'ceased') return <LostSimNotice lineId={id} status={block} />;
  return <LineStatusNotice status={status} />;
}
