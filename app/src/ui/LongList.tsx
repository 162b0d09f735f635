import { useState, type ReactNode } from 'react';

import { Button } from './Button';

const STEP = 100;

interface Props<Item> {
  items: Item[];
  shownAtFirst: number;
  moreLabel: string;
  /** Gives an element with a key. */
  children: (item: Item) => ReactNode;
}

/** Rows inside a screen that already scrolls, drawn a few at a time. */
export function LongList<Item>({ items, shownAtFirst, moreLabel, children }: Props<Item>) {
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <>
      {items.slice(0, shown).map((item) => children(item))}
      {items.length > shown && (
        <Button variant="quiet" label={moreLabel} onPress={() => setShown(shown + STEP)} />
      )}
    </>
  );
}
