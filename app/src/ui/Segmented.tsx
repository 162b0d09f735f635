import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';
import { useRadios } from './use-radios';

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two or three choices, side by side. */
export function Segmented<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  const values = choices.map((choice) => choice.value);
  const radio = useRadios(values, value, onChange);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.mutedSoft }]}
    >
      {choices.map((choice, index) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            {...radio(index)}
            style={[
              styles.segment,
              isChosen && { backgroundColor: colors.surface, borderColor: colors.accent },
            ]}
          >
            <Text variant="strong" tone={isChosen ? 'accent' : 'muted'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
