import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let lastTap: GestureResponderEvent['nativeEvent'] | undefined;

/** Whether this press is the second half of a double tap. It must be told of every press. */
export function isSecondTap({ nativeEvent: tap }: GestureResponderEvent): boolean {
  const first = lastTap;
  // A screen reader's press has no position.
  lastTap = tap.pageX ? tap : undefined;
  return (
    first !== undefined &&
    tap.timestamp - first.timestamp < WITHIN_MS &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < WITHIN_POINTS
  );
}
