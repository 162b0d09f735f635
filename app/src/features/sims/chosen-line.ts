import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { failureCode } from '../../api/api-error';
import { apiQuery } from '../../api/queries';
import { useSession, useUser } from '../../api/session';

/** The SIM that an employee is looking at. Managers have none. */
export function useChosenLineId(): string | null {
  const { primaryLineId } = useUser();
  const lineId = useSession((state) => state.chosenLineId) ?? primaryLineId;

  // A link can end from elsewhere: its holder removes it, or the line ceases.
  const { error, isFetching } = useQuery({
    ...apiQuery('getLine', { params: { lineId: lineId ?? '' } }),
    enabled: lineId !== primaryLineId,
  });
  const hasEnded = !isFetching && failureCode(error) === 'notFound';
  useEffect(() => {
    if (hasEnded) chooseLine(null);
  }, [hasEnded]);

  return hasEnded ? primaryLineId : lineId;
}

export function chooseLine(chosenLineId: string | null): void {
  useSession.setState({ chosenLineId });
}
