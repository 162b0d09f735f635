import type { Attempt } from '../../api/use-attempt';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { CodeField, NewPasswordField } from './fields';

interface Props {
  label: string;
  send: (values: { code: string; password: string }) => Attempt;
}

export function CodeAndPasswordForm({ label, send }: Props) {
  const form = useForm({
    defaultValues: { code: '', password: '' },
    send,
    fieldOf: { wrongCode: 'code', weakPassword: 'password', commonPassword: 'password' },
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="password" />
      <SubmitButton form={form} label={label} />
    </>
  );
}
