import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isPassing } from '../../api/api-error';
import type { Attempt } from '../../api/use-attempt';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm, type Form } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  consequence: string;
  label: string;
  isDanger?: boolean;
  /** What the action asks for, if anything: a field named `answer`. */
  field?: (form: Form<{ answer: string }>) => ReactNode;
  send: (answer: string) => Attempt;
  onClose: () => void;
}

export function ConfirmSheet({ title, consequence, label, isDanger, field, send, onClose }: Props) {
  const queryClient = useQueryClient();
  const form = useForm({
    defaultValues: { answer: '' },
    send: ({ answer }) =>
      send(answer)
        .andTee(onClose)
        // Billing or another manager may have got there first.
        .orTee(({ code }) => isPassing(code) || queryClient.invalidateQueries()),
    fieldOf: { wrongPassword: 'answer' },
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{consequence}</Text>
      {field?.(form)}
      <SubmitButton form={form} variant={isDanger ? 'danger' : 'primary'} label={label} />
    </Sheet>
  );
}
