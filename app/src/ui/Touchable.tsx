import { useId } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { isSecondTap } from '../device/double-tap';
import { TOUCH_TARGET, useColors } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** A quick second tap is meant, even if the first went to another such control. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const toggleRoles = new Set(['checkbox', 'switch']);

let lastPressedId: string | undefined;

/** A double tap must not also press whatever its first half has put under the finger. */
function isMeantFor(id: string, press: GestureResponderEvent): boolean {
  if (!isSecondTap(press)) lastPressedId = id;
  return lastPressedId === id;
}

/** The base of all that can be pressed: big enough for a thumb, and it shows a hover and a press. */
export function Touchable({ role = 'button', style, onPress, repeats, ...props }: Props) {
  const colors = useColors();
  const ownId = useId();
  const id = repeats ? 'repeating' : ownId;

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
      onPress={(press) => isMeantFor(id, press) && onPress()}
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
