// The fields that the account forms share. Their rules are the contract's, as on the server.
import { useLingui } from '@lingui/react/macro';
import { isEmail } from '@telecom/contract/email';
import {
  CODE_LENGTH,
  CODE_PATTERN,
  meetsPasswordRule,
  PASSWORD_MAX_LENGTH,
} from '@telecom/contract/features/accounts/rules';
import { looksMobile } from '@telecom/contract/phone';
import { useController, type FieldValues } from 'react-hook-form';

import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Checkbox } from '../../ui/form/Checkbox';
import { FieldNote } from '../../ui/form/Input';
import { SecretField, TextField, type FieldProps } from '../../ui/form/TextField';
import { Stack } from '../../ui/Stack';

export function PhoneField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  return (
    <TextField
      {...props}
      label={t`Mobile number`}
      inputMode="tel"
      autoComplete="tel"
      maxLength={24}
      validate={(phone) => looksMobile(phone) || describeFailure('notMobileNumber')}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useLingui();
  return (
    <TextField
      {...props}
      label={t`E-mail`}
      inputMode="email"
      autoComplete="email"
      validate={(email) => isEmail(email.trim()) || t`Enter a valid e-mail address.`}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useLingui();
  return (
    <TextField
      {...props}
      label={t`Code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      format={(text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH)}
      validate={(code) =>
        CODE_PATTERN.test(code) || t`Enter the ${CODE_LENGTH} digits of the code.`
      }
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { label?: string; autoFocus?: boolean },
) {
  const { t } = useLingui();
  return (
    <SecretField
      label={t`Password`}
      {...props}
      autoComplete="current-password"
      maxLength={PASSWORD_MAX_LENGTH}
      validate={(password) => password !== '' || t`Enter your password.`}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const rule = describeFailure('weakPassword');
  return (
    <SecretField
      {...props}
      label={t`New password`}
      hint={rule}
      autoComplete="new-password"
      maxLength={PASSWORD_MAX_LENGTH}
      validate={(password) => meetsPasswordRule(password) || rule}
    />
  );
}

/** A change to this wording needs a new `CONSENT_VERSION`. */
export function ConsentField<Values extends FieldValues>({ form, name }: FieldProps<Values>) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: describeFailure('consentRequired') },
  });
  return (
    <Stack gap="xs">
      <Checkbox
        label={t`I agree that the app uses my number and my line's data to run my account and send me service alerts.`}
        checked={field.value}
        onChange={field.onChange}
      />
      <FieldNote error={fieldState.error?.message} />
    </Stack>
  );
}
