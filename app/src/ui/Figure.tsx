import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { LARGEST_TEXT_SCALE, space, typography } from './theme';

const DIGIT_WIDTH_EM = 0.58;

interface Props {
  label: string;
  value: string;
  note?: string;
  large?: boolean;
}

/** A headline number under its name. */
export function Figure({ label, value, note, large }: Props) {
  const variant = large ? 'display' : 'title';
  // A number broken over two lines is misread, so it grows only as far as a panel lets it.
  const room = useWindowDimensions().width - 2 * (space.lg + space.xl);
  const fittingScale = room / (value.length * DIGIT_WIDTH_EM * typography[variant].fontSize);
  const largestScale = Math.min(LARGEST_TEXT_SCALE, Math.max(1, fittingScale));
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, note].filter(Boolean).join(' ')}
      style={{ flexGrow: 1, maxWidth: '100%' }}
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={largestScale}>
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
