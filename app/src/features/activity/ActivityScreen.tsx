import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { pagedQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import { useFormatDate } from '../../i18n/use-format-date';
import type { ScreenProps } from '../../navigation/screen';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { FilterByLine } from '../lines/FilterByLine';
import { EntryRow } from './EntryRow';

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { companyName } = useUser();
  const lineId = route.params?.lineId;
  const query = useInfiniteQuery(pagedQuery('listActivity', { query: { lineId } }));
  const empty = (
    <Message
      icon={ListChecks}
      title={t`No activity yet`}
      text={t`Orders, hand-overs and SIM blocks appear here, with who asked and how they ended.`}
    />
  );

  return (
    <Screen fixed refreshable title={t`Activity`} subtitle={companyName} width="reading">
      <FilterByLine
        lineId={lineId}
        onChange={(chosen) => navigation.setParams({ lineId: chosen })}
      />
      <PagedList
        key={lineId}
        query={query}
        empty={empty}
        groupOf={({ createdAt }) => formatDate(createdAt, 'month')}
      >
        {(entry) => <EntryRow entry={entry} />}
      </PagedList>
    </Screen>
  );
}
