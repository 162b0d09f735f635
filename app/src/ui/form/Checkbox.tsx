import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props) {
  const colors = useColors();
  const look = checked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.outline, backgroundColor: colors.surface };
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, look]}>
        {checked && <Icon icon={Check} tone="onAccent" size={18} />}
      </View>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.section },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 4,
  },
});
