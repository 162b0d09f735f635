import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors, type Mood } from './theme';

const icons = {
  muted: Info,
  accent: Info,
  positive: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface Props {
  mood: Mood;
  text: string;
  /** A quiet button. */
  action?: ReactNode;
}

/** A sentence that stands out, and that screen readers announce when it appears. */
export function Notice({ mood, text, action }: Props) {
  const colors = useColors();
  return (
    <Stack
      row
      wrap
      justify="flex-end"
      role={mood === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${mood}Soft`] }]}
    >
      <View style={styles.message}>
        <Icon icon={icons[mood]} tone={mood} size={20} />
        <Stack grow>
          <Text variant="label" tone={mood}>
            {text}
          </Text>
        </Stack>
      </View>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, borderRadius: radius.section },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    gap: space.md,
    paddingVertical: space.md,
  },
});
