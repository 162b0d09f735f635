import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET, useColors } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const toggleRoles = new Set(['checkbox', 'radio', 'switch']);

/** The base of all that can be pressed: big enough for a thumb, and it shows a hover and a press. */
export function Touchable({ role = 'button', style, onPress, ...props }: Props) {
  const colors = useColors();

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
      onPress={() => onPress()}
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
