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
import { LostSimNotice } from './LostSimNotice';
import { useBlockStatus } from './queries';
import { WhoHasAccess } from './WhoHasAccess';

export function LineAccessScreen({ route }: ScreenProps<'LineAccess'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const hasCeased = useLine(lineId).data?.status === 'ceased';
  const block = useBlockStatus(lineId);
  const query = useQuery(apiQuery('getLineAccess', { params: { lineId } }));

  return (
    <LineFrame refreshable title={t`Access and hand-over`} lineId={lineId} width="reading">
      <QueryView query={query} loading={<Skeleton heights={[200, 160]} />}>
        {(access) =>
          hasCeased ? (
            <LineStatusNotice status="ceased" />
          ) : (
            <>
              {block && <LostSimNotice lineId={lineId} status={block} />}
              <HandOver lineId={lineId} access={access} isSimLost={block !== undefined} />
              <WhoHasAccess logins={access.logins} />
            </>
          )
        }
      </QueryView>
    </LineFrame>
  );
}
