import { createContext, use } from 'react';

import { useIsWide, useWidthForText } from './theme';

const PANE_FROM = 1200;
const CRAMPED_BELOW = 300;

export const InPane = createContext(false);

/** Whether the window has room for a `DetailPane` beside a list. */
export function useHasPane(): boolean {
  return useWidthForText() >= PANE_FROM;
}

/** Whether content can spread out. In a pane it cannot, however wide the window is. */
export function useHasRoom(): boolean {
  return useIsWide() && !use(InPane);
}

/** Whether large text on a phone leaves too little room for things that usually sit side by side. */
export function useIsCramped(): boolean {
  return useWidthForText() < CRAMPED_BELOW;
}
