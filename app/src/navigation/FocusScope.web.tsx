import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type FocusEvent, type ReactNode } from 'react';

const fill = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 0,
} as const;

/** Brings the keyboard's focus to a screen that opens, and back to where it was on one that returns. */
export function FocusScope({ children }: { children: ReactNode }) {
  const scope = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const isOnTop = useIsFocused();

  useEffect(() => {
    if (!isOnTop) return undefined;
    function takeFocus() {
      const target = lastFocused.current?.offsetParent ? lastFocused.current : scope.current;
      target?.focus({ preventScroll: true });
    }
    const focused = document.activeElement;
    if (!scope.current?.contains(focused) && !focused?.closest('[aria-modal]')) takeFocus();

    // Sheets are children of the body, and one that focused its own field gives nothing back.
    const sheets = new MutationObserver(
      () => document.activeElement === document.body && takeFocus(),
    );
    sheets.observe(document.body, { childList: true });
    return () => sheets.disconnect();
  }, [isOnTop]);

  function remember({ target, currentTarget }: FocusEvent<HTMLElement>) {
    // Going back to a text box would raise a phone's keyboard. A sheet's events pass here too.
    if (currentTarget.contains(target))
      lastFocused.current = target.matches('input, textarea') ? null : target;
  }

  return (
    <div ref={scope} tabIndex={-1} onFocus={remember} style={fill}>
      {children}
    </div>
  );
}
