import { useLingui } from '@lingui/react/macro';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';
import { formatEuros } from '@telecom/contract/money';
import { useCallback, useState } from 'react';

import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { usePendingTopUps, useTopUp } from './queries';
import { explanationOf } from './words';

/** The server knows what is pending, so it shows after a restart and on any device. */
export function PendingTopUps({ lineId }: { lineId: string }) {
  // One that fails stays, with its reason, until the user has been to another screen.
  const [watched, setWatched] = useState<TopUp[]>([]);
  useFocusEffect(useCallback(() => setWatched([]), []));

  const unseen = usePendingTopUps(lineId).filter(
    ({ id }) => !watched.some((seen) => seen.id === id),
  );
  if (unseen.length > 0) setWatched([...unseen, ...watched]);

  return watched.map((topUp) => <WatchedTopUp key={topUp.id} firstSeen={topUp} />);
}

function WatchedTopUp({ firstSeen }: { firstSeen: TopUp }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const topUp = useTopUp(firstSeen.id, firstSeen).data ?? firstSeen;
  const explanation = explanationOf(topUp);
  const amount = formatEuros(topUp.amountCents);

  if (topUp.status !== 'pending')
    return explanation && <Notice mood="danger" text={t(explanation)} />;
  return (
    <Stack row gap="md">
      <Spinner />
      <Stack grow>
        <Row
          title={t`Top-up of ${amount} in progress`}
          subtitle={topUp.approvalUrl ? t`Waiting for your approval` : t`Waiting for the bank`}
          onPress={() => navigation.navigate('TopUpDetail', { topUpId: topUp.id })}
        />
      </Stack>
    </Stack>
  );
}
