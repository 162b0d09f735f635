import { Text as NativeText, type TextProps } from 'react-native';

import { typography, useColors, type Tone } from './theme';

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof typography;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', align, level, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[typography[variant], { color: colors[tone], textAlign: align, flexShrink: 1 }]}
    />
  );
}
