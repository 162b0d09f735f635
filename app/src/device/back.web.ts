import { useEffect, useEffectEvent } from 'react';

/** The last belongs to whatever is on top. */
let closers: (() => void)[] = [];

// A browser lets a page keep only a step that stays within it, and only one for each tap or key.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const close = closers.at(-1);
  if (!close || event.navigationType !== 'traverse' || !event.userInitiated) return;
  event.preventDefault();
  close();
});

/** While the caller is mounted, the browser's Back closes it and stays on the screen. */
export function useCloseOnBack(close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    const closer = () => onBack();
    closers = [...closers, closer];
    return () => void (closers = closers.filter((other) => other !== closer));
  }, []);
}
