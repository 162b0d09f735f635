import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LineStatusNotice } from '../lines/LineStatus';

/** Billing calls a blocked SIM's line suspended, which would not tell its holder why. */
export function SuspensionNotice({ lineId }: { lineId: string }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const block = useQuery(apiQuery('getSimBlock', { params: { lineId } })).data?.block;
  if (block?.status !== 'done' || block.lifted) return <LineStatusNotice status="suspended" />;
  return (
    <Notice
      mood="warning"
      text={t`This SIM is blocked: it was reported lost or stolen.`}
      action={
        <Button
          variant="quiet"
          label={t`What happens next`}
          onPress={() => navigation.navigate('LostOrStolen', { lineId })}
        />
      }
    />
  );
}
