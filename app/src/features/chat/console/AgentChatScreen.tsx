import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { failureCode } from '../../../api/api-error';
import { apiQuery } from '../../../api/queries';
import type { ScreenProps } from '../../../navigation/screen';
import { Button, IconButton } from '../../../ui/Button';
import { DetailPane } from '../../../ui/DetailPane';
import { FailureNotice } from '../../../ui/form/SubmitButton';
import { Message } from '../../../ui/Message';
import { useHasPane } from '../../../ui/pane';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import { Composer } from '../Composer';
import { Conversation } from '../Conversation';
import { useChat } from '../use-chat';
import { Claim, Release } from './actions';
import { customerName } from './customer-name';
import { CustomerSummary } from './CustomerSummary';

export function AgentChatScreen({ route }: ScreenProps<'AgentChat'>) {
  const { t } = useLingui();
  const { threadId } = route.params;
  const chat = useChat({ threadId });
  const customer = useQuery(apiQuery('getChatCustomer', { params: { threadId } }));
  const hasPane = useHasPane();
  const [isSheetOpen, setSheetOpen] = useState(false);

  if (failureCode(chat.query.error) === 'notFound') return <Gone />;

  const summary = (
    <QueryView query={customer}>{(data) => <CustomerSummary customer={data} />}</QueryView>
  );
  return (
    <Screen
      fixed
      title={customer.data ? customerName(customer.data) : t`Chat`}
      subtitle={customer.data?.companyName}
      actions={
        !hasPane && (
          <IconButton label={t`Customer`} icon={UserRound} onPress={() => setSheetOpen(true)} />
        )
      }
    >
      <Stack row grow gap="xl" align="stretch">
        <Stack grow gap="md">
          {chat.isUnavailable && <FailureNotice failure="unreachable" />}
          <Conversation chat={chat} side="agent" />
          {chat.query.data?.state === 'waitingAgent' && <Claim chat={chat} threadId={threadId} />}
          {chat.query.data?.state === 'agent' && (
            <Stack>
              <Composer chat={chat} threadId={threadId} />
              <Release threadId={threadId} />
            </Stack>
          )}
        </Stack>
        {hasPane && <DetailPane label={t`Customer`}>{summary}</DetailPane>}
      </Stack>
      {isSheetOpen && (
        <Sheet title={t`Customer`} onClose={() => setSheetOpen(false)}>
          <Stack style={{ margin: -space.lg }}>{summary}</Stack>
        </Sheet>
      )}
    </Screen>
  );
}

function Gone() {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Screen title={t`Chat`}>
      <Message
        icon={MessageSquareOff}
        mood="muted"
        title={t`This chat has left the queue`}
        text={t`Another agent has taken it, or the customer no longer needs one.`}
      >
        <Button label={t`Back to the queue`} onPress={() => navigation.goBack()} />
      </Message>
    </Screen>
  );
}
