import { useLingui } from '@lingui/react/macro';
import type { LineFilter, LineRow } from '@telecom/contract/features/lines/schemas';
import SearchX from 'lucide-react-native/icons/search-x';

import { useUser } from '../../api/session';
import type { ScreenProps } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { useHasPane } from '../../ui/pane';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Table } from '../../ui/Table';
import { useIsWide } from '../../ui/theme';
import { SelectionBar } from '../bulk-changes/SelectionBar';
import { useSelection } from '../bulk-changes/use-selection';
import { FleetActions } from './FleetActions';
import { kindIcons } from './kind-icons';
import { LineFilters } from './LineFilters';
import { LineListRow } from './LineListRow';
import { LinePane } from './LinePane';
import { readListing } from './listing';
import { useLines } from './queries';
import { useLineColumns } from './use-line-columns';

export function LinesScreen({ route: { params }, navigation }: ScreenProps<'Lines'>) {
  const { t } = useLingui();
  const { companyName } = useUser();
  const { filter, listing } = readListing(params);
  const change = navigation.setParams;
  const query = useLines(listing);
  const selection = useSelection(filter);
  const isSelected = selection.isActive ? selection.has : undefined;
  const columns = useLineColumns(isSelected);
  const isWide = useIsWide();
  const hasPane = useHasPane() && !selection.isActive;

  const openId = hasPane ? params?.line : undefined;
  function press({ id }: LineRow) {
    if (selection.isActive) selection.toggle(id);
    else if (hasPane) change({ line: id });
    else navigation.navigate('Line', { lineId: id });
  }
  const filters = <LineFilters filter={filter} onChange={change} />;
  const empty = <NoLines filter={filter} onChange={change} />;

  return (
    <Screen
      fixed
      refreshable
      title={t`Lines`}
      subtitle={companyName}
      actions={<FleetActions filter={filter} selection={selection} />}
    >
      {selection.isActive && <SelectionBar selection={selection} />}
      {isWide ? (
        <Stack row grow gap="xl" align="stretch">
          <Stack grow gap="lg">
            {filters}
            <Table
              label={t`Lines`}
              query={query}
              columns={columns}
              empty={empty}
              sorting={listing}
              onSort={change}
              rowsKey={JSON.stringify(listing)}
              openId={openId}
              isSelected={isSelected}
              onOpen={press}
            />
          </Stack>
          {hasPane && <LinePane lineId={openId} onClose={() => change({ line: undefined })} />}
        </Stack>
      ) : (
        <PagedList query={query} header={filters} empty={empty}>
          {(line) => (
            <LineListRow
              line={line}
              isSelected={isSelected?.(line.id)}
              onPress={() => press(line)}
            />
          )}
        </PagedList>
      )}
    </Screen>
  );
}

function NoLines({ filter, onChange }: { filter: LineFilter; onChange: (to: LineFilter) => void }) {
  const { t } = useLingui();
  if (!Object.values(filter).some(Boolean)) {
    return (
      <Message
        icon={kindIcons.mobile}
        title={t`No lines yet`}
        text={t`They appear here as soon as they are ordered.`}
      />
    );
  }
  return (
    <Message
      icon={SearchX}
      title={t`No line matches`}
      text={t`Try a shorter search or fewer filters.`}
    >
      <Button
        variant="secondary"
        label={t`Show all lines`}
        onPress={() =>
          onChange({ q: undefined, kind: undefined, status: undefined, costCentre: undefined })
        }
      />
    </Message>
  );
}
