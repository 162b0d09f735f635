import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSectionInset } from './Section';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

/** A small section that is pressed as a whole. */
export function Tile({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Touchable
        onPress={onPress}
        style={[styles.tile, styles.content, { padding: useSectionInset() }]}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.section },
  // The focus ring goes inside, where a carousel's edge does not cut it.
  content: { gap: space.xs, outlineOffset: -2 },
});
