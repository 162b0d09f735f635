import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/theme';
import { topUpRefusal } from './eligibility';
import { PendingTopUps } from './PendingTopUps';

export function TopUpAction({ line }: { line: LineSummary }) {
  if (line.simType !== 'prepaidBusiness') return null;
  return (
    <>
      <PendingTopUps key={line.id} lineId={line.id} />
      <TopUpButton line={line} />
    </>
  );
}

export function TopUpButton({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isWide = useIsWide();
  if (topUpRefusal(line)) return null;
  return (
    <Stack align={isWide ? 'flex-start' : 'stretch'}>
      <Button
        needsNetwork
        icon={Plus}
        label={t`Top up`}
        onPress={() => navigation.navigate('TopUp', { lineId: line.id })}
      />
    </Stack>
  );
}
