import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { call } from '../../../api/call';
import { useAction } from '../../../api/use-action';
import { Button } from '../../../ui/Button';
import { FailureNotice, SubmitButton } from '../../../ui/form/SubmitButton';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import type { Chat } from '../use-chat';

export function Claim({ chat, threadId }: { chat: Chat; threadId: string }) {
  const { t } = useLingui();
  const claim = useAction(() =>
    call('claimChat', { params: { threadId } }).orTee(() => void chat.query.refetch()),
  );
  return (
    <Stack gap="md" style={{ paddingBottom: space.lg }}>
      <SubmitButton label={t`Take this chat`} form={{ ...claim, submit: claim.run }} />
    </Stack>
  );
}

export function Release({ threadId }: { threadId: string }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { run, isBusy, failure } = useAction((state: 'bot' | 'closed') =>
    call('releaseChat', { params: { threadId }, body: { state } }).map(() => navigation.goBack()),
  );
  return (
    <Stack gap="md" style={{ paddingBottom: space.lg }}>
      <FailureNotice failure={failure} />
      <Stack row wrap justify="space-between">
        <Button
          variant="quiet"
          needsNetwork
          label={t`Hand back`}
          disabled={isBusy}
          onPress={() => run('bot')}
        />
        <Button
          variant="secondary"
          needsNetwork
          label={t`Close chat`}
          disabled={isBusy}
          onPress={() => run('closed')}
        />
      </Stack>
    </Stack>
  );
}
