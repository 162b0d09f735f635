import { useLingui } from '@lingui/react/macro';
import {
  EXPIRY_PATTERN,
  formatCardNumber,
  formatExpiry,
  hasExpired,
  inspectCardNumber,
  onlyDigits,
  type Card,
} from '@telecom/contract/features/top-ups/card';
import { useWatch } from 'react-hook-form';

import { TextField } from '../../ui/form/TextField';
import type { Form } from '../../ui/form/use-form';
import { Stack } from '../../ui/Stack';
import { useTextScale } from '../../ui/theme';

export function CardFields({ form, today }: { form: Form<Card>; today: string }) {
  const { t } = useLingui();
  const half = { flexGrow: 1, flexBasis: 130 * useTextScale() };
  const [cardNumber, expiry] = useWatch({ control: form.control, name: ['cardNumber', 'expiry'] });
  const { brand, isPotentiallyValid, cvcLength } = inspectCardNumber(cardNumber);

  const checkNumber = (text: string) =>
    inspectCardNumber(text).isValid || t`Check the card number.`;
  function checkExpiry(text: string) {
    if (!EXPIRY_PATTERN.test(text)) return t`Enter the month and year.`;
    return !hasExpired(text, today) || t`This card has expired.`;
  }

  return (
    <>
      <TextField
        form={form}
        name="cardNumber"
        label={t`Card number`}
        hint={brand ?? t`Credit, debit or prepaid`}
        inputMode="numeric"
        autoComplete="cc-number"
        format={formatCardNumber}
        validate={checkNumber}
        {...(!isPotentiallyValid && errorNow(checkNumber(cardNumber)))}
      />
      <Stack row wrap gap="lg" align="flex-start">
        <Stack style={half}>
          <TextField
            form={form}
            name="expiry"
            label={t`Expiry`}
            placeholder={t`MM/YY`}
            inputMode="numeric"
            autoComplete="cc-exp"
            format={formatExpiry}
            validate={checkExpiry}
            {...(isWholeExpiry(expiry) && errorNow(checkExpiry(expiry)))}
          />
        </Stack>
        <Stack style={half}>
          <TextField
            form={form}
            name="cvc"
            label={t`Security code`}
            placeholder={t`${cvcLength} digits`}
            inputMode="numeric"
            autoComplete="cc-csc"
            format={(text) => onlyDigits(text).slice(0, 4)}
            validate={(text) => text.length === cvcLength || t`Enter its ${cvcLength} digits.`}
          />
        </Stack>
      </Stack>
    </>
  );
}

/** A mistake that more typing cannot mend shows at once, without waiting for Pay. */
const errorNow = (verdict: true | string) => verdict !== true && { error: verdict };

/** A year of 20 may be the start of 2029. */
const isWholeExpiry = (text: string) => /\/(?!20)\d\d$/.test(text);
