import { StyleSheet, View } from 'react-native';

import { radius, useColors, type Mood } from './theme';

interface Props {
  /** From 0 to 1; anything beyond is drawn as full. */
  share: number;
  /** What the bar shows, in words. */
  label: string;
  mood?: Mood;
}

export function Meter({ share, label, mood = 'accent' }: Props) {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, 100 * share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.mutedSoft }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[mood] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
