import type { ReactNode } from 'react';

/** A phone moves its screen reader to a new screen by itself. */
export function FocusScope({ children }: { children: ReactNode }) {
  return children;
}
