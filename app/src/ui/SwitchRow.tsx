import { StyleSheet, View } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting that takes effect at once. The whole row is the switch. */
export function SwitchRow({ title, subtitle, isOn, disabled, onChange }: Props) {
  const colors = useColors();
  const track = isOn
    ? ({
        alignItems: 'flex-end',
        borderColor: colors.accent,
        backgroundColor: colors.accent,
      } as const)
    : { borderColor: colors.outline, backgroundColor: colors.mutedSoft };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Stack grow>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, track]}>
        <View
          style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.outline }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.section,
  },
  track: { width: 50, padding: 2, borderWidth: 2, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
