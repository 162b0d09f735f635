import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';

import type { ScreenProps } from '../../navigation/screen';
import { Screen } from '../../ui/Screen';
import { LineDevices, useLineDevices } from '../devices/LineDevices';
import { describeHolder } from '../holders/describe';
import { LineOverview, useLineOverview } from './LineOverview';

export function LineScreen({ route }: ScreenProps<'Line'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const query = useLineOverview(lineId);
  const devices = useLineDevices(lineId);
  return (
    <Screen
      refreshable
      title={query.data ? formatPhone(query.data.number) : t`Line`}
      subtitle={query.data && describeHolder(query.data)}
    >
      <LineOverview query={query}>
        <LineDevices query={devices} />
      </LineOverview>
    </Screen>
  );
}
