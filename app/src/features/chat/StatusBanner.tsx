import { useLingui } from '@lingui/react/macro';

import { Notice } from '../../ui/Notice';
import type { Chat } from './use-chat';

/** Tells a customer who will answer their next message. */
export function StatusBanner({ chat }: { chat: Chat }) {
  const { t } = useLingui();
  if (chat.isUnavailable)
    return <Notice mood="danger" text={t`Assistant unavailable, try later`} />;

  switch (chat.query.data?.state) {
    case 'bot':
      return <Notice mood="muted" text={t`The automatic assistant is answering.`} />;
    case 'waitingAgent':
      return <Notice mood="warning" text={t`Waiting for an agent.`} />;
    case 'agent':
      return <Notice mood="positive" text={t`You are talking to an agent.`} />;
    case 'closed':
      return <Notice mood="accent" text={t`This chat is closed. Write to start a new one.`} />;
    default:
      return null;
  }
}
