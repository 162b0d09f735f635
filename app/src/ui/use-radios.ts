import { useRef, type ComponentRef } from 'react';
import { Platform, type View } from 'react-native';

type Radio = ComponentRef<typeof View> | null;

interface KeyPress {
  nativeEvent: { key: string; altKey?: boolean; metaKey?: boolean };
  preventDefault(): void;
}

const arrowSteps: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** The props of each `Touchable` in a radio group. Tab stops at one, and the arrow keys choose. */
export function useRadios<Value>(
  values: readonly Value[],
  chosen: Value,
  onChange: (value: Value) => void,
) {
  const radios = useRef<Radio[]>([]);
  const tabStop = Math.max(0, values.indexOf(chosen));
  const choose = (index: number) => onChange(values[index] as Value);

  return (index: number) =>
    ({
      role: 'radio',
      'aria-checked': values[index] === chosen,
      tabIndex: index === tabStop || Platform.OS !== 'web' ? 0 : -1,
      ref: (radio: Radio) => void (radios.current[index] = radio),
      onPress: () => choose(index),
      onKeyDown(event: KeyPress) {
        const { key, altKey, metaKey } = event.nativeEvent;
        const step = key === ' ' ? 0 : arrowSteps[key];
        // With these, an arrow is the browser's Back or Forward.
        if (step === undefined || altKey || metaKey) return;
        event.preventDefault();
        const next = (index + step + values.length) % values.length;
        radios.current[next]?.focus();
        choose(next);
      },
    }) as const;
}
