import { Text as NativeText, type TextProps } from 'react-native';

import { LARGEST_TEXT_SCALE, useColors, useTypography, type Tone, type typography } from './theme';

/** Any larger, and a word such as "Switzerland" breaks on a small phone. */
const LARGEST_TITLE_SCALE = 1.5;

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof typography;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', align, level, ...props }: Props) {
  const colors = useColors();
  const largestScale =
    props.maxFontSizeMultiplier ?? (variant === 'title' ? LARGEST_TITLE_SCALE : LARGEST_TEXT_SCALE);
  const font = useTypography(variant, largestScale);
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[font, { color: colors[tone], textAlign: align, flexShrink: 1, maxWidth: '100%' }]}
    />
  );
}
