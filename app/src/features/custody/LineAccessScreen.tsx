import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { LineFrame } from '../lines/LineFrame';
import { LineStatusNotice } from '../lines/LineStatus';
import { useLine } from '../lines/queries';
import { HandOver } from './HandOver';
import { WhoHasAccess } from './WhoHasAccess';

export function LineAccessScreen({ route }: ScreenProps<'LineAccess'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const hasCeased = useLine(lineId).data?.status === 'ceased';
  const query = useQuery(apiQuery('getLineAccess', { params: { lineId } }));

  return (
    <LineFrame refreshable title={t`Access and hand-over`} lineId={lineId} width="reading">
      <QueryView query={query} loading={<Skeleton heights={[200, 160]} />}>
        {(access) =>
          hasCeased ? (
            <LineStatusNotice status="ceased" />
          ) : (
            <>
              <HandOver lineId={lineId} access={access} />
              <WhoHasAccess logins={access.logins} />
            </>
          )
        }
      </QueryView>
    </LineFrame>
  );
}
