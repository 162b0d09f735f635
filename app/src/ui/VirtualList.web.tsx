// Neither of React Native's lists serves a browser. FlashList reuses its rows out of order, which
// the Tab key and screen readers follow. FlatList can stop drawing after a fast scroll.
import {
  Fragment,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';

import type { VirtualListProps } from './VirtualList';

const ROWS_PER_BLOCK = 5;
const USUAL_ROW_HEIGHT = 60;

export function VirtualList<Item extends { id: string }>(props: VirtualListProps<Item>) {
  const { data, renderItem, contentContainerStyle, tabIndex } = props;
  const [drawnBlocks, setDrawnBlocks] = useState([0, 1]);
  const [scroller, setScroller] = useState<ComponentRef<typeof ScrollView> | null>(null);
  const root = scroller?.getScrollableNode() as unknown as Element | undefined;
  const blockOf = (index: number) => Math.floor(index / ROWS_PER_BLOCK);
  const rowsOf = (block: number) => {
    const first = block * ROWS_PER_BLOCK;
    return data.slice(first, first + ROWS_PER_BLOCK).map((item, n) => ({ item, index: first + n }));
  };

  const report = useEffectEvent(() => {
    props.onViewableItemsChanged?.({ viewableItems: drawnBlocks.flatMap(rowsOf) });
    if (drawnBlocks.includes(blockOf(data.length - 1))) props.onEndReached();
  });
  useEffect(() => report(), [drawnBlocks, data.length]);

  const setDrawn = (block: number, isDrawn: boolean) =>
    setDrawnBlocks((blocks) => {
      if (blocks.includes(block) === isDrawn) return blocks;
      return isDrawn ? [...blocks, block].sort((a, b) => a - b) : blocks.filter((b) => b !== block);
    });

  return (
    <ScrollView ref={setScroller} {...{ contentContainerStyle, tabIndex }}>
      {props.ListHeaderComponent}
      {Array.from({ length: blockOf(data.length - 1) + 1 }, (_, block) => (
        <Block key={block} root={root} onNear={(isNear) => setDrawn(block, isNear)}>
          {drawnBlocks.includes(block) &&
            rowsOf(block).map((row) => <Fragment key={row.item.id}>{renderItem(row)}</Fragment>)}
        </Block>
      ))}
      {props.ListFooterComponent}
    </ScrollView>
  );
}

interface BlockProps {
  /** The element that scrolls. */
  root: Element | undefined;
  onNear: (isNear: boolean) => void;
  children: ReactNode;
}

/** Tells whether it is near what is in sight. Without its rows, it keeps the height that they had. */
function Block({ root, onNear, children }: BlockProps) {
  const ref = useRef<HTMLDivElement>(null);
  const [height, setHeight] = useState(ROWS_PER_BLOCK * USUAL_ROW_HEIGHT);

  const follow = useEffectEvent(
    ({ isIntersecting, boundingClientRect }: IntersectionObserverEntry) => {
      // Beneath another screen nothing has a size, and the list must stay as it was.
      if (boundingClientRect.height === 0) return;
      setHeight(boundingClientRect.height);
      onNear(isIntersecting);
    },
  );
  useEffect(() => {
    if (!root || !ref.current) return undefined;
    const observer = new IntersectionObserver((entries) => follow(entries.at(-1)!), {
      root,
      rootMargin: '75% 0px',
    });
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [root]);

  return (
    <div ref={ref} style={{ flexShrink: 0, height: children ? undefined : height }}>
      {children}
    </div>
  );
}
