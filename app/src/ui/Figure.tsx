import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  note?: string;
  large?: boolean;
}

/** A headline number under its name. */
export function Figure({ label, value, note, large }: Props) {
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
      <Text variant={large ? 'display' : 'title'}>{value}</Text>
      {note !== undefined && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
