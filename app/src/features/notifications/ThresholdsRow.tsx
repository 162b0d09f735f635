import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';

import { useUser } from '../../api/session';
import { Row } from '../../ui/Row';

/** Draws nothing for a manager, who has no thresholds. */
export function ThresholdsRow({ lineId }: { lineId: string }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  if (useUser().role !== 'employee') return null;
  return (
    <Row
      icon={Gauge}
      title={t`Thresholds`}
      subtitle={t`Alerts at 80% and 100%`}
      onPress={() => navigation.navigate('Thresholds', { lineId })}
    />
  );
}
