import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCramped } from './pane';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, useColors } from './theme';

/** Names and their values, as on a receipt. One without a value is left out. */
export function Facts({ facts }: { facts: [name: string, value: ReactNode][] }) {
  const colors = useColors();
  // A long name takes a second line before it pushes a short value beneath it.
  const maxWidth = useIsCramped() ? '100%' : '70%';
  return (
    <Stack gap="md">
      {facts
        .filter(([, value]) => value)
        .map(([name, value], index) => (
          <Stack
            key={name}
            row
            wrap
            justify="space-between"
            style={[styles.fact, index > 0 && styles.ruled, { borderColor: colors.line }]}
          >
            <Stack style={{ maxWidth }}>
              <Text tone="muted">{name}</Text>
            </Stack>
            {typeof value === 'string' ? (
              <Text variant="strong" selectable>
                {value}
              </Text>
            ) : (
              value
            )}
          </Stack>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: space.lg },
  ruled: { paddingTop: space.md, borderTopWidth: 1 },
});
