import { useLingui } from '@lingui/react/macro';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { Card } from '@telecom/contract/features/top-ups/card';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import Lock from 'lucide-react-native/icons/lock';

import { Figure } from '../../ui/Figure';
import { SubmitButton } from '../../ui/form/SubmitButton';
import type { Form } from '../../ui/form/use-form';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CardFields } from './CardFields';

interface Props {
  form: Form<Card>;
  line: LineSummary;
  amountCents: number;
  onClose: () => void;
}

export function PaymentSheet({ form, line, amountCents, onClose }: Props) {
  const { t } = useLingui();
  const amount = formatEuros(amountCents);
  const number = formatPhone(line.number);
  return (
    <Sheet title={t`Pay by card`} onClose={onClose}>
      <Figure label={t`Top-up for ${number}`} value={amount} />
      <CardFields form={form} today={line.today} />
      <SubmitButton form={form} label={t`Pay ${amount}`} />
      <Stack row justify="center" gap="sm">
        <Icon icon={Lock} tone="muted" size={16} />
        <Text variant="caption" tone="muted">
          {t`We do not keep your card details.`}
        </Text>
      </Stack>
    </Sheet>
  );
}
