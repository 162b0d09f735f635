import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isPassing } from '../../api/api-error';
import type { Attempt } from '../../api/use-attempt';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm, type Form } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { describeLine } from '../holders/describe';
import { useLine } from '../lines/queries';

interface Props {
  lineId: string;
  title: string;
  consequence: string;
  label: string;
  isDanger?: boolean;
  /** What the action asks for, if anything: a field named `answer`. */
  field?: (form: Form<{ answer: string }>) => ReactNode;
  send: (answer: string) => Attempt;
  onClose: () => void;
}

export function ConfirmSheet(props: Props) {
  const { lineId, title, consequence, label, isDanger, field, send, onClose } = props;
  const line = useLine(lineId).data;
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
      {line && <Text variant="strong">{describeLine(line.number, line.holderName)}</Text>}
      <Text tone="muted">{consequence}</Text>
      {field?.(form)}
      <SubmitButton form={form} variant={isDanger ? 'danger' : 'primary'} label={label} />
    </Sheet>
  );
}
