import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';

import { useUser } from '../../api/session';
import { Screen } from '../../ui/Screen';
import { LineOverview } from '../lines/LineOverview';
import { useLine } from '../lines/queries';
import { InboxButton } from '../notifications/InboxButton';
import { useLatestOrders } from '../offers/queries';
import { useChosenLineId } from '../sims/chosen-line';
import { SimSwitcher } from '../sims/SimSwitcher';
import { usePendingTopUps } from '../top-ups/queries';

export default function HomeScreen() {
  const { t } = useLingui();
  const { companyName } = useUser();
  const lineId = useChosenLineId() ?? '';
  const query = useLine(lineId);
  // The overview shows these too, but would ask for them only once it had the line.
  useLatestOrders(lineId);
  usePendingTopUps(lineId);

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
