import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';

import { IconButton } from '../Button';
import { Input, type InputProps } from './Input';
import type { Form } from './use-form';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
}

interface Props<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Gives true, or the sentence to show beneath the field. */
  validate?: (text: string) => true | string;
  /** Tidies the text as it is typed or pasted. */
  format?: (text: string) => string;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  validate,
  format,
  ...props
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name, rules: { validate } });

  return (
    <Input
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={(text) => onChange(format ? format(text) : text)}
      onBlur={onBlur}
      onSubmitEditing={form.submit}
      enterKeyHint="go"
      {...props}
    />
  );
}

export function SecretField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useLingui();
  const [isShown, setShown] = useState(false);
  const toggle = isShown
    ? { label: t`Hide what I typed`, icon: EyeOff }
    : { label: t`Show what I typed`, icon: Eye };
  return (
    <TextField
      {...props}
      secureTextEntry={!isShown}
      trailing={<IconButton {...toggle} onPress={() => setShown(!isShown)} />}
    />
  );
}
