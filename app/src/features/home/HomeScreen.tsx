import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';

import { useUser } from '../../api/session';
import { Screen } from '../../ui/Screen';
import { LineOverview } from '../lines/LineOverview';
import { useLine } from '../lines/queries';

export default function HomeScreen() {
  const { t } = useLingui();
  const { primaryLineId, companyName } = useUser();
  const query = useLine(primaryLineId ?? '');
  return (
    <Screen
      refreshable
      title={query.data ? formatPhone(query.data.number) : t`Home`}
      subtitle={companyName}
    >
      <LineOverview query={query} />
    </Screen>
  );
}
