import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { QueuedChat } from '@telecom/contract/features/chat/schemas';

import { apiQuery } from '../../../api/queries';
import { Badge } from '../../../ui/Badge';
import { Columns } from '../../../ui/Columns';
import { QueryView } from '../../../ui/QueryView';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { customerName } from './customer-name';

const REFRESH_MS = 2000;
const LONG_WAIT_MINUTES = 5;
const PREVIEW_LENGTH = 80;

export default function QueueScreen() {
  const { t } = useLingui();
  const query = useQuery({
    ...apiQuery('getQueue'),
    refetchInterval: useIsFocused() && REFRESH_MS,
  });

  return (
    <Screen title={t`Chats`}>
      <QueryView query={query}>
        {({ mine, waiting, waitingCount }) => (
          <Columns>
            <Chats
              title={t`Waiting (${waitingCount})`}
              chats={waiting}
              empty={t`Nobody is waiting. New requests appear here by themselves.`}
            />
            <Chats
              title={t`Your chats`}
              chats={mine}
              empty={t`The chats that you take appear here.`}
            />
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}

function Chats({ title, chats, empty }: { title: string; chats: QueuedChat[]; empty: string }) {
  const navigation = useNavigation();
  return (
    <Section title={title} gap="sm">
      {chats.length === 0 && <Text tone="muted">{empty}</Text>}
      {chats.map(({ threadId, lastText, waitingSeconds, ...customer }) => (
        <Row
          key={threadId}
          title={customerName(customer)}
          subtitle={`${customer.companyName}\n${previewOf(lastText ?? '')}`}
          trailing={<Wait seconds={waitingSeconds} />}
          onPress={() => navigation.navigate('AgentChat', { threadId })}
        />
      ))}
    </Section>
  );
}

function Wait({ seconds }: { seconds: number | null }) {
  const { t } = useLingui();
  if (seconds === null) return <Badge mood="positive" label={t`Answered`} />;
  if (seconds < 60) return <Badge mood="accent" label={t`Just now`} />;

  const total = Math.floor(seconds / 60);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return (
    <Badge
      mood={total < LONG_WAIT_MINUTES ? 'accent' : 'warning'}
      label={hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`}
    />
  );
}

function previewOf(text: string): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return `“${letters.slice(0, PREVIEW_LENGTH).join('')}${letters.length > PREVIEW_LENGTH ? '…' : ''}”`;
}
