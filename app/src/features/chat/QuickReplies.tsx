import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';

import { useUser } from '../../api/session';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Chat } from './use-chat';

/** Those of the assistant's last answer, or some first questions for an empty chat. */
export function QuickReplies({ chat }: { chat: Chat }) {
  const { t } = useLingui();
  const colors = useColors();
  const firstQuestions = {
    employee: [
      t`How much data do I have left?`,
      t`How much credit do I have left?`,
      t`When does the offer renew?`,
    ],
    manager: [
      t`Are any invoices unpaid?`,
      t`How much is left in the shared pool?`,
      t`When is the technician coming?`,
    ],
  }[useUser().role];
  const replies = chat.query.data?.messages.at(-1)?.quickReplies ?? firstQuestions;
  if (replies.length === 0) return null;

  return (
    <Stack row wrap gap="sm" justify="flex-end">
      {replies.map((reply) => (
        <Touchable
          key={reply}
          disabled={!chat.isOnline}
          onPress={() => chat.send(reply)}
          style={[styles.reply, { borderColor: colors.accent }]}
        >
          <Text variant="label" tone="accent">
            {reply}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  reply: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
});
