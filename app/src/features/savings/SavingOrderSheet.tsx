import { useLingui } from '@lingui/react/macro';
import type { Saving } from '@telecom/contract/features/savings/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';

import { call } from '../../api/call';
import { useLine } from '../lines/queries';
import { OrderSheet } from '../offers/OrderSheet';
import { useOrderStart } from '../offers/use-order-start';

export function SavingOrderSheet({ saving, onClose }: { saving: Saving; onClose: () => void }) {
  const { t } = useLingui();
  const { lineId, offer, option, cheaperOffer } = saving;
  const start = useOrderStart(useLine(lineId).data?.today);
  const params = { lineId };
  const [line, yearly] = [formatPhone(saving.number), formatEuros(saving.yearlyCents)];

  if (cheaperOffer) {
    const body = { offerId: cheaperOffer.id, feeCents: cheaperOffer.monthlyFeeCents };
    return (
      <OrderSheet
        title={cheaperOffer.name}
        facts={[
          [t`Line`, line],
          [t`In place of`, offer.name],
          [t`Monthly fee`, formatEuros(cheaperOffer.monthlyFeeCents)],
          [t`Starts`, start],
          [t`Saving a year`, yearly],
        ]}
        confirmLabel={t`Confirm the change`}
        order={() => call('changeOffer', { params, body })}
        onClose={onClose}
      />
    );
  }
  return (
    option && (
      <OrderSheet
        title={option.name}
        description={option.description}
        facts={[
          [t`Line`, line],
          [t`Monthly fee`, formatEuros(option.feeCents)],
          [t`Ends`, start],
          [t`Saving a year`, yearly],
        ]}
        confirmLabel={t`Deactivate option`}
        order={() =>
          call('changeOption', { params, body: { type: 'removeOption', optionId: option.id } })
        }
        onClose={onClose}
      />
    )
  );
}
