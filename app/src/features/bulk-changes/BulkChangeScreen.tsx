import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { lineOutcomes, type LineOutcome } from '@telecom/contract/features/bulk-changes/rules';
import type { BulkChange, ChangedLine } from '@telecom/contract/features/bulk-changes/schemas';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount } from '@telecom/contract/quantity';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { apiQuery, pagedQuery } from '../../api/queries';
import { useFormatDate } from '../../i18n/use-format-date';
import type { ScreenProps } from '../../navigation/screen';
import { Badge } from '../../ui/Badge';
import { Chips } from '../../ui/Chips';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Progress } from './Progress';
import { obstacleName, outcomeGroups, outcomes } from './words';

export function BulkChangeScreen({ route: { params }, navigation }: ScreenProps<'BulkChange'>) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { bulkChangeId } = params;
  const outcome = lineOutcomes.find((known) => known === params.outcome);
  const query = useQuery(apiQuery('getBulkChange', { params: { bulkChangeId } }));
  const lines = useInfiniteQuery(
    pagedQuery('listBulkChangeLines', { params: { bulkChangeId }, query: { outcome } }),
  );
  const kind = query.data?.type === 'addOption' ? t`Activation` : t`Deactivation`;

  return (
    <Screen
      fixed
      refreshable
      width="reading"
      title={query.data?.optionName ?? t`Bulk change`}
      subtitle={query.data && `${kind} · ${formatDate(query.data.createdAt, 'moment')}`}
    >
      <QueryView query={query}>
        {(change) => (
          <PagedList
            query={lines}
            header={
              <>
                <Progress change={change} />
                <OutcomeFilter
                  counts={change.counts}
                  outcome={outcome}
                  onChange={(chosen) => navigation.setParams({ outcome: chosen })}
                />
              </>
            }
            empty={<Message icon={ListChecks} title={t`No line has this outcome`} />}
          >
            {(line) => <OutcomeRow line={line} />}
          </PagedList>
        )}
      </QueryView>
    </Screen>
  );
}

interface FilterProps {
  counts: BulkChange['counts'];
  outcome: LineOutcome | undefined;
  onChange: (outcome?: LineOutcome) => void;
}

function OutcomeFilter({ counts, outcome, onChange }: FilterProps) {
  const { t } = useLingui();
  const choices = lineOutcomes
    .filter((value) => counts[value] > 0 || value === outcome)
    .map((value) => ({
      value,
      label: `${t(outcomeGroups[value])} · ${formatCount(counts[value])}`,
    }));
  return (
    <Chips
      scrolls
      label={t`Outcome`}
      choices={[{ value: undefined, label: t`All lines` }, ...choices]}
      value={outcome}
      onChange={onChange}
    />
  );
}

function OutcomeRow({ line }: { line: ChangedLine }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { label, mood } = outcomes[line.outcome];
  const why = line.obstacle ? t(obstacleName(line.obstacle)) : line.reason;
  return (
    <Row
      title={formatPhone(line.number)}
      subtitle={[line.holderName, why].filter(Boolean).join('\n') || undefined}
      trailing={<Badge label={t(label)} mood={mood} />}
      onPress={() => navigation.navigate('Line', { lineId: line.id })}
    />
  );
}
