import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OnDeepPanel, radius, space, useColors } from '../../ui/theme';

interface Props {
  /** Who wrote it, and when. */
  caption: string;
  text: string;
  isOwn?: boolean;
  hasFailed?: boolean;
  /** A button beneath the text. */
  children?: ReactNode;
}

export function Bubble({ caption, text, isOwn = false, hasFailed, children }: Props) {
  const colors = useColors();
  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Text variant="micro" tone={hasFailed ? 'danger' : 'muted'}>
        {caption}
      </Text>
      <Stack
        gap="md"
        align="flex-start"
        style={[styles.bubble, { backgroundColor: isOwn ? colors.deep : colors.surface }]}
      >
        <OnDeepPanel value={isOwn}>
          <Stack style={styles.words}>
            <Text selectable>{text}</Text>
          </Stack>
          {children}
        </OnDeepPanel>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.section,
  },
  words: { maxWidth: '100%' },
});
