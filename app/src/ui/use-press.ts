import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isSecondTap } from '../device/double-tap';

let lastPressedId: string | undefined;

/**
 * The handlers of a `Pressable` that ignores a double tap's second half, unless it also got the
 * first. Otherwise a double tap would confirm whatever it had just opened.
 */
export function usePress(
  onPress: (press: GestureResponderEvent) => void,
  { repeats = false } = {},
) {
  const ownId = useId();
  const id = repeats ? 'repeating' : ownId;
  return {
    onPress(press: GestureResponderEvent) {
      if (!isSecondTap(press)) lastPressedId = id;
      if (lastPressedId === id) onPress(press);
      else press.preventDefault();
    },
    // With the focus, the next space typed would press it after all.
    onMouseDown: (down: GestureResponderEvent) => isSecondTap(down) && down.preventDefault(),
  };
}
