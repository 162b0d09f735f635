import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Alternative, Comparison } from '@telecom/contract/features/offers/schemas';
import { formatEuros } from '@telecom/contract/money';
import { useState } from 'react';

import { call } from '../../api/call';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { describeLine } from '../holders/describe';
import { useLine } from '../lines/queries';
import { Allowances } from './Allowances';
import { OrderSheet } from './OrderSheet';
import { useOrderStart } from './use-order-start';

interface Props {
  lineId: string;
  offer: Alternative;
  comparison: Comparison;
}

export function OfferCard({ lineId, offer, comparison: { current, hasClosedCycle } }: Props) {
  const { name, monthlyFeeCents, totalFeeCents, tooSmallFor } = offer;
  const { t } = useLingui();
  const navigation = useNavigation();
  const line = useLine(lineId).data;
  const start = useOrderStart(line?.today);
  const [isChosen, setChosen] = useState(false);
  const isTooSmall = tooSmallFor.length > 0;
  const fee = formatEuros(monthlyFeeCents);

  function compareFee() {
    const moreCents = monthlyFeeCents - current.monthlyFeeCents;
    const amount = formatEuros(Math.abs(moreCents));
    if (moreCents === 0) return t`The same as now`;
    return moreCents > 0 ? t`${amount} more than now` : t`${amount} less than now`;
  }

  function order() {
    const body = { offerId: offer.id, feeCents: monthlyFeeCents };
    return call('changeOffer', { params: { lineId }, body }).andTee(() =>
      navigation.dispatch(StackActions.popTo('Offer', { lineId })),
    );
  }

  return (
    <Section
      title={name}
      aside={hasClosedCycle && !isTooSmall && <Badge label={t`Covers the usage`} mood="positive" />}
    >
      <Figure label={t`Monthly fee`} value={fee} note={compareFee()} />
      <Allowances amounts={offer} tooSmall={tooSmallFor} />
      <Button
        needsNetwork
        variant="secondary"
        label={t`Choose ${name}`}
        onPress={() => setChosen(true)}
      />
      {isChosen && (
        <OrderSheet
          title={name}
          facts={[
            [t`Line`, line && describeLine(line.number, line.holderName)],
            [t`In place of`, current.name],
            [t`Monthly fee`, fee],
            [t`With the options`, totalFeeCents !== monthlyFeeCents && formatEuros(totalFeeCents)],
            [t`Starts`, start],
          ]}
          warning={
            isTooSmall ? t`This line has recently used more than this offer includes.` : undefined
          }
          confirmLabel={t`Confirm the change`}
          order={order}
          onClose={() => setChosen(false)}
        />
      )}
    </Section>
  );
}
