import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET, useColors } from './theme';
import { usePress } from './use-press';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** A quick second tap is meant, even if the first went to another such control. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const toggleRoles = new Set(['checkbox', 'switch']);

/** The base of all that can be pressed: big enough for a thumb, and it shows a hover and a press. */
export function Touchable({ role = 'button', style, onPress, repeats, ...props }: Props) {
  const colors = useColors();
  const press = usePress(() => onPress(), { repeats });

  // In a browser, Space presses only buttons by itself.
  const keyboard = toggleRoles.has(role) && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (event.nativeEvent.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      role={role}
      {...press}
      {...keyboard}
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        (hovered || pressed) && { backgroundColor: colors.hover, opacity: pressed ? 0.7 : 0.94 },
        style,
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
