import { Children, type ReactNode } from 'react';

import { Stack } from './Stack';
import { useIsWide } from './theme';

/** Equal columns in a wide window, and one above the other on a phone. */
export function Columns({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Stack row={isWide} gap="lg" align={isWide ? 'flex-start' : 'stretch'}>
      {Children.map(
        children,
        (column) =>
          column && (
            <Stack grow={isWide} gap="lg">
              {column}
            </Stack>
          ),
      )}
    </Stack>
  );
}
