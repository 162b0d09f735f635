import { useLingui } from '@lingui/react/macro';

import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** It scrolls with the messages. In the banner, it would leave them no room on a small phone. */
export function InQueue({ threadId }: { threadId: string }) {
  const { t } = useLingui();
  const leaving = useAction(() => call('leaveQueue', { params: { threadId } }));
  return (
    <Stack gap="xs" align="center">
      <Text variant="caption" tone="muted" align="center">
        {t`If you leave, the reply reaches your notifications.`}
      </Text>
      <SubmitButton
        variant="quiet"
        label={t`Back to the assistant`}
        form={{ ...leaving, submit: leaving.run }}
      />
    </Stack>
  );
}
