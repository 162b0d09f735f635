import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHasRoom } from './pane';
import { Stack } from './Stack';
import { Text } from './Text';
import { OnDeepPanel, radius, space, useColors, type Space } from './theme';

interface Props {
  title?: string;
  /** Sits beside the title: a badge or a quiet button. */
  aside?: ReactNode;
  gap?: Space;
  children: ReactNode;
}

/** The space between a section's edge and what it holds. */
export function useSectionInset(): number {
  return useHasRoom() ? space.xl : space.lg;
}

export function Section({ title, aside, gap = 'lg', children }: Props) {
  const colors = useColors();
  const padding = useSectionInset();
  return (
    <Stack gap={gap} style={[styles.section, { padding, backgroundColor: colors.surface }]}>
      {title !== undefined && (
        <Stack row wrap justify="space-between" gap="sm">
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {aside}
        </Stack>
      )}
      {children}
    </Stack>
  );
}

const RING_SIZES = [160, 280, 400, 520];

/** The one deep panel of a screen, which holds its answer. All inside it takes light colours. */
export function DeepPanel({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const colors = useColors();
  return (
    <Stack gap="lg" style={[styles.section, styles.deep, { backgroundColor: colors.deep }, style]}>
      <View aria-hidden style={styles.rings}>
        {RING_SIZES.map((size) => (
          <View
            key={size}
            style={[styles.ring, { width: size, height: size, top: -size / 2, right: -size / 2 }]}
          />
        ))}
      </View>
      <OnDeepPanel value>{children}</OnDeepPanel>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { borderRadius: radius.section },
  deep: { padding: space.xl },
  rings: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: '#FFFFFF1A',
  },
});
