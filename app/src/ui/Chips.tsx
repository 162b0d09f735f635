import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { ChoiceProps } from './Segmented';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors, useIsWide } from './theme';
import { Touchable } from './Touchable';
import { useRadios } from './use-radios';

/** One of many choices. With `scrolls`, a phone keeps them on one line that slides. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value> & { scrolls?: boolean }) {
  const colors = useColors();
  const values = choices.map((choice) => choice.value);
  const radio = useRadios(values, value, onChange);
  const slides = !useIsWide() && scrolls;
  const line = useRef<ComponentRef<typeof ScrollView>>(null);
  const window = useWindowDimensions();

  // A choice that came from the URL may lie beyond the edge.
  function bringIntoSight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = layout.x + layout.width + space.huge - window.width;
    if (x > 0) line.current?.scrollTo({ x, animated: false });
  }

  const chips = (
    <Stack row wrap={!slides} gap="sm" role="radiogroup" aria-label={label}>
      {choices.map((choice, index) => {
        const isChosen = choice.value === value;
        const look = isChosen
          ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.line };
        return (
          <Touchable
            key={choice.label}
            {...radio(index)}
            onLayout={isChosen ? bringIntoSight : undefined}
            style={[styles.chip, look]}
          >
            <Text variant="label" tone={isChosen ? 'accent' : 'ink'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );

  if (!slides) return chips;
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  lineContent: { paddingHorizontal: space.lg },
});
