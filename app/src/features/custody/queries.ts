import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import { useLine } from '../lines/queries';

export const simBlockQuery = (lineId: string) => apiQuery('getSimBlock', { params: { lineId } });

/** How the block stands on a SIM that is reported lost. */
export function useBlockStatus(lineId: string) {
  const enabled = useLine(lineId).data?.kind !== 'fixed';
  const block = useQuery({ ...simBlockQuery(lineId), enabled }).data?.block;
  return block?.lifted ? undefined : block?.status;
}
