import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';

import { useUser } from '../../api/session';
import type { ScreenProps } from '../../navigation/screen';
import { Screen } from '../../ui/Screen';
import { LineDevices } from '../devices/LineDevices';
import { describeHolder } from '../holders/describe';
import { LineOverview } from './LineOverview';
import { useLine } from './queries';

export default function LineScreen({ route }: ScreenProps<'Line'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const { role } = useUser();
  const query = useLine(lineId);
  return (
    <Screen
      refreshable
      title={query.data ? formatPhone(query.data.number) : t`Line`}
      subtitle={query.data && describeHolder(query.data)}
    >
      <LineOverview query={query}>
        {role === 'manager' && <LineDevices lineId={lineId} />}
      </LineOverview>
    </Screen>
  );
}
