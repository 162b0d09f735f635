import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';

import { Spinner } from '../ui/Spinner';

/**
 * Gives the screens of a bundle, whose code loads on first use. React's own `lazy` would keep the
 * spinner for 300 ms, however soon the code came, and the screen's requests would wait as long.
 */
export function lazyScreens<Bundle>(load: () => Promise<Bundle>) {
  const useCode = create<{ bundle?: Bundle; error?: unknown }>(() => ({}));
  const loadCode = () =>
    load().then(
      (bundle) => useCode.setState({ bundle }),
      (error: unknown) => useCode.setState({ error }),
    );

  return <Name extends keyof Bundle>(name: Name) =>
    function LazyScreen(props: object) {
      const { bundle, error } = useCode();
      useEffect(() => {
        if (!bundle) void loadCode();
      }, [bundle]);
      if (error) throw error;
      const Screen = bundle?.[name] as ComponentType | undefined;
      return Screen ? <Screen {...props} /> : <Spinner fill />;
    } as Bundle[Name];
}
