import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconDisc } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, type Mood } from './theme';

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
  mood?: Mood;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in place of content: an empty list, an error, or the outcome of an action. */
export function Message({ icon, title, text, mood, children }: Props) {
  return (
    <Stack align="center" gap="lg" style={styles.message}>
      <IconDisc icon={icon} mood={mood} size={64} />
      <Stack gap="xs" role="status">
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        {text !== undefined && (
          <Text tone="muted" align="center">
            {text}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center', width: '100%', maxWidth: 420, paddingVertical: space.xxl },
});
