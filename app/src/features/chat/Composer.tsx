import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import { MAX_MESSAGE_LENGTH } from '@telecom/contract/features/chat/rules';
import { formatCount } from '@telecom/contract/quantity';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/form/Input';
import { Stack } from '../../ui/Stack';
import { space, useIsWide } from '../../ui/theme';
import type { Chat } from './use-chat';

/** About what fits on one line. A browser's text box does not grow by itself. */
const oneLine = { phone: /^.{0,30}$/, wide: /^.{0,60}$/ };

interface KeyPress {
  nativeEvent: { key: string; shiftKey?: boolean; isComposing?: boolean };
  preventDefault(): void;
}

export function Composer({ chat, threadId }: { chat: Chat; threadId?: string }) {
  const { t } = useLingui();
  const [draft, setDraft] = useDraft(threadId);
  const isWide = useIsWide();
  const fitsOneLine = oneLine[isWide ? 'wide' : 'phone'].test(draft);
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = chat.isOnline && text !== '' && !isTooLong;
  const [length, limit] = [formatCount(text.length), formatCount(MAX_MESSAGE_LENGTH)];

  function send() {
    if (!canSend) return;
    chat.send(text);
    setDraft('');
  }

  function sendOnEnter(event: KeyPress) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Stack style={{ paddingBottom: space.lg }}>
      <Input
        multiline
        autoCorrect
        autoFocus={isWide}
        autoCapitalize="sentences"
        label={t`Your message`}
        value={draft}
        numberOfLines={fitsOneLine ? 1 : 3}
        error={isTooLong ? t`Too long: ${length} characters of ${limit}.` : undefined}
        onChangeText={setDraft}
        onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
        trailing={
          <IconButton label={t`Send`} icon={SendHorizontal} disabled={!canSend} onPress={send} />
        }
      />
    </Stack>
  );
}

/** What was typed is still there after a look at another screen. */
function useDraft(threadId: string | undefined) {
  const client = useQueryClient();
  const key = ['chatDraft', threadId];
  const [draft, setDraft] = useState(() => client.getQueryData<string>(key) ?? '');

  function keep(text: string) {
    setDraft(text);
    client.setQueryDefaults(key, { gcTime: Infinity });
    client.setQueryData(key, text);
  }
  return [draft, keep] as const;
}
