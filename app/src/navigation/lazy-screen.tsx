import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';

import { Spinner } from '../ui/Spinner';

/**
 * A screen whose code loads on first use. React's own `lazy` would keep the spinner for 300 ms,
 * however soon the code came, and the screen's requests would wait as long.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const useCode = create<{ Screen?: ComponentType<Props>; error?: unknown }>(() => ({}));
  const loadCode = () =>
    load().then(
      (module) => useCode.setState({ Screen: module.default }),
      (error: unknown) => useCode.setState({ error }),
    );

  return function LazyScreen(props: Props) {
    const { Screen, error } = useCode();
    useEffect(() => {
      if (!Screen) void loadCode();
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen {...props} /> : <Spinner fill />;
  };
}
