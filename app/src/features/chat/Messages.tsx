import { useLingui } from '@lingui/react/macro';
import type { ChatMessage } from '@telecom/contract/features/chat/schemas';

import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { useFormatDate } from '../../i18n/use-format-date';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ScreenButton } from '../help/ScreenButton';
import { Bubble } from './Bubble';
import type { Chat } from './use-chat';

/** Who is looking at the chat. */
export type Side = 'user' | 'agent';

export function SentMessage({ message, side }: { message: ChatMessage; side: Side }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { sender, text, sentAt, link, isUnconfirmed } = message;
  const names = { user: t`Customer`, bot: t`Automatic assistant`, agent: t`Agent`, [side]: t`You` };

  return (
    <Bubble
      caption={`${names[sender]} · ${formatDate(sentAt, 'moment')}`}
      text={text}
      isOwn={sender === side}
    >
      {side === 'user' && link && <ScreenButton {...link} />}
      {side === 'agent' && isUnconfirmed && (
        <Text variant="label" tone="warning">
          {t`Signed in with no password or SMS code: check who this is.`}
        </Text>
      )}
    </Bubble>
  );
}

export function UnsentMessage({ message, chat }: { message: Chat['unsent'][number]; chat: Chat }) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const { text, attempt } = message;
  if (attempt === 'sending') return <Bubble isOwn caption={t`Sending…`} text={text} />;

  return (
    <Stack gap="xs">
      <Bubble isOwn hasFailed caption={t({ message: 'Not sent', context: 'chat' })} text={text} />
      {attempt && attempt !== 'unreachable' && (
        <Notice mood="danger" text={describeFailure(attempt)} />
      )}
      <Stack row wrap justify="flex-end">
        <Button variant="quiet" label={t`Discard`} onPress={() => chat.discard(message)} />
        <Button
          variant="quiet"
          label={t`Send again`}
          needsNetwork
          onPress={() => chat.retry(message)}
        />
      </Stack>
    </Stack>
  );
}
