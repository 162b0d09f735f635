import { useLingui } from '@lingui/react/macro';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { addsNothing, type OptionOrderType } from '@telecom/contract/features/offers/rules';
import type { Option, Plan } from '@telecom/contract/features/offers/schemas';
import { formatEuros } from '@telecom/contract/money';

import { call } from '../../api/call';
import { describeLine } from '../holders/describe';
import { OrderSheet } from './OrderSheet';
import { useOrderStart } from './use-order-start';

interface Props {
  line: LineSummary;
  plan: Plan;
  option: Option;
  type: OptionOrderType;
  onClose: () => void;
}

export function OptionSheet({ line, plan, option, type, onClose }: Props) {
  const { t } = useLingui();
  const start = useOrderStart(line.today);
  const isAdding = type === 'addOption';
  const others = plan.options.filter(({ id }) => id !== option.id);
  const totalCents = (isAdding ? [...others, option] : others).reduce(
    (sum, { feeCents }) => sum + feeCents,
    plan.offer.monthlyFeeCents,
  );
  const body = { type, optionId: option.id, feeCents: option.feeCents };

  return (
    <OrderSheet
      title={option.name}
      description={option.description}
      facts={[
        [t`Line`, describeLine(line.number, line.holderName)],
        [t`Monthly fee`, formatEuros(option.feeCents)],
        [isAdding ? t`Starts` : t`Ends`, start],
        [t`New monthly total`, formatEuros(totalCents)],
      ]}
      warning={
        isAdding && addsNothing(option, plan.offer)
          ? t`What this option adds is already unlimited in the offer.`
          : undefined
      }
      confirmLabel={isAdding ? t`Activate option` : t`Deactivate option`}
      order={() => call('changeOption', { params: { lineId: line.id }, body })}
      onClose={onClose}
    />
  );
}
