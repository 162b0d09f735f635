import type { ReactNode } from 'react';

import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';

interface Props {
  title: string;
  text: string;
  /** The buttons for what comes next. */
  children: ReactNode;
}

export function StatePanel({ title, text, children }: Props) {
  const isWide = useIsWide();
  return (
    <DeepPanel>
      <Stack gap="xs" aria-live="polite">
        <Text variant="title" level={2}>
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </Stack>
      {children && (
        <Stack row={isWide} wrap={isWide} gap="sm">
          {children}
        </Stack>
      )}
    </DeepPanel>
  );
}
