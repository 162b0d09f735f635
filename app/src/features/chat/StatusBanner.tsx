import { useLingui } from '@lingui/react/macro';

import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import type { Chat } from './use-chat';

/** Tells a customer who will answer their next message. */
export function StatusBanner({ chat }: { chat: Chat }) {
  const { t } = useLingui();
  const transcript = chat.query.data;
  if (chat.isUnavailable)
    return <Notice mood="danger" text={t`Assistant unavailable, try later`} />;

  switch (transcript?.state) {
    case 'bot':
      return <Notice mood="muted" text={t`The automatic assistant is answering.`} />;
    case 'waitingAgent':
      return <InQueue threadId={transcript.threadId} />;
    case 'agent':
      return <Notice mood="positive" text={t`You are talking to an agent.`} />;
    case 'closed':
      return <Notice mood="accent" text={t`This chat is closed. Write to start a new one.`} />;
    default:
      return null;
  }
}

function InQueue({ threadId }: { threadId: string }) {
  const { t } = useLingui();
  const { run, isBusy, failure } = useAction(() => call('leaveQueue', { params: { threadId } }));
  return (
    <>
      <Notice
        mood="warning"
        text={t`Waiting for an agent. If you leave, the reply reaches your notifications.`}
        action={
          <Button
            variant="quiet"
            label={t`Back to the assistant`}
            busy={isBusy}
            needsNetwork
            onPress={run}
          />
        }
      />
      <FailureNotice failure={failure} />
    </>
  );
}
