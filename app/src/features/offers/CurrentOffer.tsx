import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { Plan } from '@telecom/contract/features/offers/schemas';
import { formatEuros } from '@telecom/contract/money';

import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { DeepPanel } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Allowances } from './Allowances';
import { usePendingOrders } from './queries';

export function CurrentOffer({ line, plan }: { line: LineSummary; plan: Plan }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const fee = formatEuros(plan.offer.monthlyFeeCents);
  const nextOffer = usePendingOrders(line.id).find(
    ({ type }) => type === 'changeOffer',
  )?.targetName;

  return (
    <DeepPanel>
      <Figure label={t`Current offer`} value={plan.offer.name} note={t`${fee} a month`} />
      <Allowances amounts={plan.offer} />
      {nextOffer && <Text tone="muted">{t`The change to ${nextOffer} is pending.`}</Text>}
      {plan.canChangeOffer && !nextOffer && (
        <Button
          label={t`Change offer`}
          onPress={() => navigation.navigate('ChangeOffer', { lineId: line.id })}
        />
      )}
    </DeepPanel>
  );
}
