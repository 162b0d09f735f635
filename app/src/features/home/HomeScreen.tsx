import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';

import { useUser } from '../../api/session';
import { Screen } from '../../ui/Screen';
import { LineOverview, useLineOverview } from '../lines/LineOverview';
import { InboxButton } from '../notifications/InboxButton';
import { useChosenLineId } from '../sims/chosen-line';
import { SimSwitcher } from '../sims/SimSwitcher';
import { useForgetUnlinkedLines } from '../sims/use-forget-unlinked-lines';
import { usePrefetchForOffline } from './use-prefetch-for-offline';

export function HomeScreen() {
  const { t } = useLingui();
  const { companyName } = useUser();
  const lineId = useChosenLineId() ?? '';
  const query = useLineOverview(lineId);
  usePrefetchForOffline(lineId);
  useForgetUnlinkedLines();
  return (
    <Screen
      refreshable
      actions={<InboxButton />}
      title={query.data ? formatPhone(query.data.number) : t`Home`}
      subtitle={companyName}
    >
      <SimSwitcher />
      <LineOverview query={query} />
    </Screen>
  );
}
