import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../device/network';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTextScale, radius, space, useColors } from './theme';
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
  /** Disables it while offline. Every button that makes or begins a change sets this. */
  needsNetwork?: boolean;
}

export function Button(props: Props) {
  const { label, variant = 'primary', busy } = props;
  const { isCutOff, pressable } = usePressable(props);
  const hasRoomForIcon = useTextScale() <= 1.5;
  const icon = hasRoomForIcon && (isCutOff ? WifiOff : props.icon);
  const colors = useColors();
  const { fill, tone } = variants[variant];
  return (
    <Touchable
      {...pressable}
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
export function IconButton(props: Props & { icon: LucideIcon; repeats?: boolean }) {
  const { icon, busy, repeats } = props;
  const { pressable } = usePressable(props);
  return (
    <Touchable {...pressable} repeats={repeats} style={styles.pill}>
      {busy ? <Spinner /> : <Icon icon={icon} tone="accent" />}
    </Touchable>
  );
}

function usePressable({ label, onPress, busy, disabled, needsNetwork }: Props) {
  const isCutOff = !useIsOnline() && needsNetwork;
  const pressable = {
    'aria-label': label,
    'aria-busy': busy,
    disabled: disabled || isCutOff,
    onPress: () => busy || onPress(),
  };
  return { isCutOff, pressable };
}

const styles = StyleSheet.create({
  pill: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  labelled: {
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  filled: { paddingHorizontal: space.xl, paddingVertical: space.md },
});
