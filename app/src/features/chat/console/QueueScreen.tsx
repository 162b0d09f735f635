import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { QueuedChat } from '@telecom/contract/features/chat/schemas';
import { formatCount } from '@telecom/contract/quantity';

import { apiQuery } from '../../../api/queries';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/Columns';
import { Figure } from '../../../ui/Figure';
import { QueryView } from '../../../ui/QueryView';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { DeepPanel, Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { customerName } from './customer-name';

const REFRESH_MS = 2000;
const LONG_WAIT_MINUTES = 5;
const PREVIEW_LENGTH = 80;

export function QueueScreen() {
  const { t } = useLingui();
  const query = useQuery({
    ...apiQuery('getQueue'),
    refetchInterval: useIsFocused() && REFRESH_MS,
  });

  return (
    <Screen title={t`Chats`}>
      <QueryView query={query}>
        {({ mine, waiting, waitingCount }) => (
          <>
            <Headline count={waitingCount} first={waiting[0]} />
            <Columns>
              <Chats
                title={t`Queue`}
                chats={waiting}
                empty={t`Nobody is waiting. New requests appear here by themselves.`}
              />
              <Chats
                title={t`Your chats`}
                chats={mine}
                empty={t`The chats that you take appear here.`}
              />
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Headline({ count, first }: { count: number; first?: QueuedChat }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <DeepPanel>
      <Stack row wrap gap="lg">
        <Figure large label={t`Customers waiting`} value={formatCount(count)} />
        {first && (
          <Button
            label={t`Open the next`}
            onPress={() => navigation.navigate('AgentChat', { threadId: first.threadId })}
          />
        )}
      </Stack>
    </DeepPanel>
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
          title={customer.companyName}
          subtitle={`${customerName(customer)}\n${previewOf(lastText ?? '')}`}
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
