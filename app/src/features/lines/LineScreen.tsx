import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';

import type { ScreenProps } from '../../navigation/screen';
import { Screen } from '../../ui/Screen';
import { LineOverview } from './LineOverview';
import { useLine } from './queries';

export default function LineScreen({ route }: ScreenProps<'Line'>) {
  const { t } = useLingui();
  const query = useLine(route.params.lineId);
  return (
    <Screen refreshable title={query.data ? formatPhone(query.data.number) : t`Line`}>
      <LineOverview query={query} />
    </Screen>
  );
}
