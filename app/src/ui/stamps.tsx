// A screen may show several queries, and says once how old they are: each tells the screen's frame.
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { useIsOnline } from '../device/network';

const PATIENCE_MS = 2000;
const RECENT_MS = 60_000;

interface Stamp {
  updatedAt: number;
  hasFailed: boolean;
}

const createStamps = () => createStore<{ stamps: Stamp[] }>(() => ({ stamps: [] }));
const Stamps = createContext(createStamps());

export function StampScope({ children }: { children: ReactNode }) {
  const [store] = useState(createStamps);
  return <Stamps value={store}>{children}</Stamps>;
}

type Shown = Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt' | 'isFetching'>;

/** Tells the screen when the data on show may be out of date. `QueryView` does this by itself. */
export function useStamp({ data, error, dataUpdatedAt, isFetching }: Shown): void {
  const store = use(Stamps);
  const hasFailed = !useIsOnline() || error !== null;
  const updatedAt = data === undefined ? 0 : dataUpdatedAt;

  useEffect(() => {
    if (!updatedAt || !(hasFailed || isFetching)) return;
    if (!hasFailed && Date.now() - updatedAt < RECENT_MS) return;

    const stamp = { updatedAt, hasFailed };
    const add = () => store.setState(({ stamps }) => ({ stamps: [...stamps, stamp] }));
    // A refresh that is quick must not make the screen jump.
    const timer = hasFailed ? undefined : setTimeout(add, PATIENCE_MS);
    if (hasFailed) add();
    return () => {
      clearTimeout(timer);
      store.setState(({ stamps }) => ({ stamps: stamps.filter((other) => other !== stamp) }));
    };
  }, [store, updatedAt, hasFailed, isFetching]);
}

/** The age of the oldest data on the screen, unless all of it is up to date. */
export function useScreenStamp(): Stamp | undefined {
  const { stamps } = useStore(use(Stamps));
  if (stamps.length === 0) return undefined;
  return {
    updatedAt: Math.min(...stamps.map(({ updatedAt }) => updatedAt)),
    hasFailed: stamps.some(({ hasFailed }) => hasFailed),
  };
}
