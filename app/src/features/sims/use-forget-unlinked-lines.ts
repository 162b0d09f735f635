import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSimLinks } from './queries';

/** Once a link has ended, no screen asks about its line again, so no refusal would wipe its replies. */
export function useForgetUnlinkedLines(): void {
  const queryClient = useQueryClient();
  const links = useSimLinks().data;

  useEffect(() => {
    if (!links) return;
    const isUnlinked = ({ queryKey: [, input] }: Query) => {
      const lineId = (input as { params?: { lineId?: string } } | undefined)?.params?.lineId;
      return lineId !== undefined && !links.some((link) => link.lineId === lineId);
    };
    queryClient.removeQueries({ type: 'inactive', predicate: isUnlinked });
  }, [queryClient, links]);
}
