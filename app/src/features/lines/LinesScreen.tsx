import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineFilter, LineRow } from '@telecom/contract/features/lines/schemas';
import { formatPhone } from '@telecom/contract/phone';
import SearchX from 'lucide-react-native/icons/search-x';

import { useUser } from '../../api/session';
import type { ScreenProps } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { useHasPane } from '../../ui/pane';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Table } from '../../ui/Table';
import { useIsWide } from '../../ui/theme';
import { kindIcons } from './kind-icons';
import { LineFilters } from './LineFilters';
import { LinePane } from './LinePane';
import { LineStatusBadge } from './LineStatus';
import { useLines } from './queries';
import { useLineColumns } from './use-line-columns';
import { useListing } from './use-listing';

export default function LinesScreen({ route: { params } }: ScreenProps<'Lines'>) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { companyName } = useUser();
  const { listing, change } = useListing(params);
  const query = useLines(listing);
  const columns = useLineColumns();
  const isWide = useIsWide();
  const hasPane = useHasPane();

  const openId = hasPane ? params?.line : undefined;
  const open = ({ id }: LineRow) =>
    hasPane ? change({ line: id }) : navigation.navigate('Line', { lineId: id });
  const filters = <LineFilters filter={listing} onChange={change} />;
  const empty = <NoLines filter={listing} onChange={change} />;

  return (
    <Screen fixed refreshable title={t`Lines`} subtitle={companyName}>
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
              onOpen={open}
            />
          </Stack>
          {hasPane && <LinePane lineId={openId} onClose={() => change({ line: undefined })} />}
        </Stack>
      ) : (
        <PagedList query={query} header={filters} empty={empty}>
          {(line) => (
            <Row
              icon={kindIcons[line.kind]}
              title={formatPhone(line.number)}
              subtitle={line.offerName}
              trailing={<LineStatusBadge status={line.status} />}
              onPress={() => open(line)}
            />
          )}
        </PagedList>
      )}
    </Screen>
  );
}

function NoLines({ filter, onChange }: { filter: LineFilter; onChange: (to: LineFilter) => void }) {
  const { t } = useLingui();
  if (!filter.q && !filter.kind && !filter.status) {
    return (
      <Message
        icon={kindIcons.mobile}
        title={t`No lines yet`}
        text={t`They appear here as soon as they are ordered.`}
      />
    );
  }
  return (
    <Message icon={SearchX} title={t`No line matches`} text={t`Try fewer digits or fewer filters.`}>
      <Button
        variant="secondary"
        label={t`Show all lines`}
        onPress={() => onChange({ q: undefined, kind: undefined, status: undefined })}
      />
    </Message>
  );
}
