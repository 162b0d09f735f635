import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, space, useColors, type Mood } from './theme';

export function Badge({ label, mood }: { label: string; mood: Mood }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${mood}Soft`] }]}>
      <Text variant="micro" tone={mood}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
});
