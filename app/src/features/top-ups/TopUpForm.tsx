import { useLingui } from '@lingui/react/macro';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { TopUpAmountCents } from '@telecom/contract/features/top-ups/rules';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';
import { formatEuros } from '@telecom/contract/money';
import { useState } from 'react';

import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { DeepPanel, Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AmountPicker } from './AmountPicker';
import { topUpRefusal } from './eligibility';
import { PaymentSheet } from './PaymentSheet';
import { PendingTopUps } from './PendingTopUps';
import { usePayment } from './use-payment';

interface Props {
  line: LineSummary;
  amountCents: TopUpAmountCents;
  onChangeAmount: (amountCents: TopUpAmountCents) => void;
  onAnswer: (topUp: TopUp) => void;
}

export function TopUpForm({ line, amountCents, onChangeAmount, onAnswer }: Props) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const [isPaying, setPaying] = useState(false);
  // It outlives the sheet, so closing that loses neither the typed card nor the attempt's key.
  const form = usePayment(line.id, amountCents, onAnswer);
  const creditCents = line.creditCents ?? 0;

  const refusal = topUpRefusal(line);
  if (refusal) return <Notice mood="warning" text={describeFailure(refusal)} />;

  return (
    <>
      <DeepPanel>
        <Stack row wrap gap="xl">
          <Figure label={t`Credit now`} value={formatEuros(creditCents)} />
          <Figure label={t`After the top-up`} value={formatEuros(creditCents + amountCents)} />
        </Stack>
        <PendingTopUps lineId={line.id} />
      </DeepPanel>
      <Section title={t`How much?`}>
        <AmountPicker value={amountCents} onChange={onChangeAmount} />
        <Text variant="caption" tone="muted">
          {t`You pay once, by card. The whole amount becomes credit as soon as the bank agrees.`}
        </Text>
      </Section>
      <Button needsNetwork label={t`Go to payment`} onPress={() => setPaying(true)} />
      {isPaying && (
        <PaymentSheet
          form={form}
          line={line}
          amountCents={amountCents}
          onClose={() => form.isBusy || setPaying(false)}
        />
      )}
    </>
  );
}
