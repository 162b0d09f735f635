// iOS shows a modal above another only if it is nested in it. So a sheet that may open at any
// moment is drawn inside whichever sheet is on top, or at the root when none is open.
import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

const Interruption = createContext<ReactNode>(null);

const useOutlets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** `sheet` draws nothing until it has a reason to interrupt. */
export function InterruptedBy({ sheet, children }: { sheet: ReactNode; children: ReactNode }) {
  return (
    <Interruption value={sheet}>
      <InterruptionOutlet />
      {children}
    </Interruption>
  );
}

export function InterruptionOutlet() {
  const sheet = use(Interruption);
  if (!sheet) return null;
  return (
    <IfNewest>
      {/* The interrupting sheet has an outlet too, which must stay empty. */}
      <Interruption value={null}>{sheet}</Interruption>
    </IfNewest>
  );
}

function IfNewest({ children }: { children: ReactNode }) {
  const id = useId();
  useEffect(() => {
    useOutlets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOutlets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOutlets(({ ids }) => ids.at(-1) === id) ? children : null;
}
