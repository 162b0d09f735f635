import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentSoft', tone: 'accent' },
  danger: { fill: 'dangerSoft', tone: 'danger' },
  quiet: { fill: undefined, tone: 'accent' },
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled }: Props) {
  const colors = useColors();
  const { fill, tone } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.pill,
        styles.labelled,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
      ]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Its label is for screen readers. */
export function IconButton({ label, onPress, icon, busy, disabled }: Props & { icon: LucideIcon }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={styles.pill}
    >
      {busy ? <Spinner /> : <Icon icon={icon} tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  labelled: { flexDirection: 'row', gap: space.sm, maxWidth: '100%', paddingHorizontal: space.md },
  filled: { paddingHorizontal: space.xl, paddingVertical: space.md },
});
