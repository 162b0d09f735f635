import { useLingui } from '@lingui/react/macro';
import { MESSAGES_PER_PAGE } from '@telecom/contract/features/chat/rules';
import type { Transcript } from '@telecom/contract/features/chat/schemas';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { call } from '../../api/call';
import { useAttempt } from '../../api/use-attempt';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Skeleton } from '../../ui/Skeleton';
import { useStamp } from '../../ui/stamps';
import { space } from '../../ui/theme';
import { SentMessage, UnsentMessage, type Side } from './Messages';
import type { Chat } from './use-chat';

interface Props {
  chat: Chat;
  side: Side;
  /** Comes before the very first message. */
  opening?: ReactNode;
  /** Comes after the last. */
  children?: ReactNode;
}

export function Conversation({ chat, side, opening, children }: Props) {
  const { t } = useLingui();
  const { data: transcript, isLoading } = chat.query;
  const messages = transcript?.messages ?? [];
  const firstSeq = messages[0]?.seq ?? 1;
  const newestId = (chat.unsent.at(-1) ?? messages.at(-1))?.id;
  // A server that is down has the chat's own banner.
  useStamp({ ...chat.query, error: null, isFetching: false });

  // It follows the newest message, except for someone who has gone back to earlier ones.
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const wentBackAt = useRef<string>(null);
  const follow = () =>
    wentBackAt.current !== newestId && list.current?.scrollToEnd({ animated: false });

  // Old messages are removed, so a thread may begin after its first. Only a short page tells.
  const [hasReachedStart, setReachedStart] = useState(false);
  const hasEarlier = firstSeq > 1 && messages.length >= MESSAGES_PER_PAGE && !hasReachedStart;

  const earlier = useAttempt(({ threadId }: Transcript) => {
    wentBackAt.current = newestId ?? null;
    const input = { params: { threadId }, query: { before: firstSeq } };
    return call('getTranscript', input).map((page) => {
      setReachedStart(page.messages.length < MESSAGES_PER_PAGE);
      chat.addPage(page);
    });
  });

  return (
    <ScrollView
      ref={list}
      role="log"
      aria-label={t`Conversation`}
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={follow}
      onContentSizeChange={follow}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {transcript && hasEarlier && (
        <SubmitButton
          variant="quiet"
          label={t`Show earlier messages`}
          form={{ ...earlier, submit: () => earlier.run(transcript) }}
        />
      )}
      {isLoading && !chat.isUnavailable ? <Skeleton heights={[96, 48]} /> : !hasEarlier && opening}
      {messages.map((message) => (
        <SentMessage key={message.id} message={message} side={side} />
      ))}
      {chat.unsent.map((message) => (
        <UnsentMessage key={message.id} message={message} chat={chat} />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: space.lg },
});
