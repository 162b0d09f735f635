import { useLingui } from '@lingui/react/macro';

import type { Attempt } from '../../api/use-attempt';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ConsentField } from './fields';

interface Props {
  title: string;
  signIn: (consent: boolean) => Attempt;
  onClose: () => void;
}

/** For a number that has been proved, and has no login yet. */
export function ConsentSheet({ title, signIn, onClose }: Props) {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { consent: false },
    send: ({ consent }) => signIn(consent),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{t`This is your first visit. All we need is your consent.`}</Text>
      <ConsentField form={form} name="consent" />
      <SubmitButton form={form} label={t`Create my login`} />
    </Sheet>
  );
}
