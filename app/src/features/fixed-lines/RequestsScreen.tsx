import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { RequestState } from '@telecom/contract/features/fixed-lines/rules';
import type { FixedLineRequest } from '@telecom/contract/features/fixed-lines/schemas';
import Cable from 'lucide-react-native/icons/cable';

import { pagedQuery } from '../../api/queries';
import { useFormatDate } from '../../i18n/use-format-date';
import type { ScreenProps } from '../../navigation/screen';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { Stepper } from './Stepper';

export function RequestsScreen({ route, navigation }: ScreenProps<'FixedLineRequests'>) {
  const { t } = useLingui();
  const state = route.params?.show === 'closed' ? 'closed' : 'open';
  const query = useInfiniteQuery(pagedQuery('listFixedLineRequests', { query: { state } }));

  const empty = {
    open: { title: t`No open requests`, text: t`When you order a fixed line, follow it here.` },
    closed: { title: t`No closed requests`, text: t`Activated and cancelled ones are kept here.` },
  }[state];

  return (
    <Screen fixed refreshable title={t`Fixed-line requests`} width="reading">
      <Segmented<RequestState>
        label={t`Status`}
        choices={[
          { value: 'open', label: t({ message: 'Open', context: 'requests' }) },
          { value: 'closed', label: t({ message: 'Closed', context: 'requests' }) },
        ]}
        value={state}
        onChange={(show) => navigation.setParams({ show })}
      />
      <PagedList key={state} ruled query={query} empty={<Message icon={Cable} {...empty} />}>
        {(request) => <RequestRow request={request} />}
      </PagedList>
    </Screen>
  );
}

function RequestRow({ request }: { request: FixedLineRequest }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { id, address, step, scheduledFor } = request;
  const day = step === 'scheduled' && scheduledFor && formatDate(scheduledFor, 'day');
  return (
    <Stack gap="sm">
      <Row
        title={address}
        subtitle={day ? t`Technician’s visit: ${day}` : undefined}
        onPress={() => navigation.navigate('FixedLineRequest', { requestId: id })}
      />
      <Stepper request={request} />
    </Stack>
  );
}
