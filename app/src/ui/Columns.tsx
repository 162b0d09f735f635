import { Children, type ReactNode } from 'react';

import { useHasRoom } from './pane';
import { Stack } from './Stack';

/** Equal columns in a wide window, and one above the other on a phone or in a pane. */
export function Columns({ children }: { children: ReactNode }) {
  const hasRoom = useHasRoom();
  return (
    <Stack row={hasRoom} gap="lg" align={hasRoom ? 'flex-start' : 'stretch'}>
      {Children.map(
        children,
        (column) =>
          column && (
            <Stack grow={hasRoom} gap="lg">
              {column}
            </Stack>
          ),
      )}
    </Stack>
  );
}
