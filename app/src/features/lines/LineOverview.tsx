import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatEuros } from '@telecom/contract/money';
import Tag from 'lucide-react-native/icons/tag';

import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { CycleUsage } from '../usage/CycleUsage';
import { LineHeadline } from './LineHeadline';
import { LineStatusNotice } from './LineStatus';

/** How a line is doing, for its holder and for a manager alike. */
export function LineOverview({ query }: { query: UseQueryResult<LineSummary> }) {
  return (
    <QueryView query={query} loading={<Skeleton heights={[240, 280]} />}>
      {(line) => (
        <>
          <LineStatusNotice status={line.status} />
          {line.status !== 'ceased' && <LineHeadline line={line} />}
          <Columns>
            <CycleUsage line={line} />
            <LineMenu line={line} />
          </Columns>
        </>
      )}
    </QueryView>
  );
}

function LineMenu({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const fee = formatEuros(line.monthlyFeeCents);
  return (
    <Section title={t`Offer`} gap="sm">
      <Row icon={Tag} title={line.offerName} subtitle={t`${fee} a month, options included`} />
    </Section>
  );
}
