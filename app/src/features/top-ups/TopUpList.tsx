import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Repeat from 'lucide-react-native/icons/repeat';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useFormatDate } from '../../i18n/use-format-date';
import { Badge } from '../../ui/Badge';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { useIsCramped } from '../../ui/pane';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { channelNames, stageOf } from './words';

const channelIcons = { app: CreditCard, store: Store, auto: Repeat };

interface Props {
  query: UseInfiniteQueryResult<TopUp[]>;
  header?: ReactNode;
  /** For a list of several lines. */
  showsNumbers?: boolean;
}

export function TopUpList({ query, header, showsNumbers }: Props) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const empty = (
    <Message
      icon={Wallet}
      title={t`No top-ups yet`}
      text={t`Top-ups made in the app, in a store or automatically appear here.`}
    />
  );
  return (
    <PagedList
      query={query}
      header={header}
      empty={empty}
      groupOf={({ createdAt }) => formatDate(createdAt, 'month')}
    >
      {(topUp) => <TopUpRow topUp={topUp} showsNumber={showsNumbers} />}
    </PagedList>
  );
}

function TopUpRow({ topUp, showsNumber }: { topUp: TopUp; showsNumber?: boolean }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { label, mood } = stageOf(topUp);
  const isBeneath = useIsCramped();
  const separator = useIsWide() ? ' · ' : '\n';
  const channel = t(channelNames[topUp.channel]);
  const words = showsNumber
    ? {
        title: formatPhone(topUp.lineNumber),
        subtitle: [topUp.holderName, `${formatDate(topUp.createdAt, 'shortDay')} · ${channel}`]
          .filter(Boolean)
          .join(separator),
      }
    : { title: formatDate(topUp.createdAt, 'moment'), subtitle: channel };

  return (
    <Row
      {...words}
      icon={channelIcons[topUp.channel]}
      trailing={
        <Stack align={isBeneath ? 'flex-start' : 'flex-end'}>
          <Text variant="strong" tone={topUp.status === 'failed' ? 'muted' : 'ink'}>
            {formatEuros(topUp.amountCents)}
          </Text>
          <Badge label={t(label)} mood={mood} />
        </Stack>
      }
      onPress={() => navigation.navigate('TopUpDetail', { topUpId: topUp.id })}
    />
  );
}
