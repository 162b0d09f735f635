import { useLingui } from '@lingui/react/macro';
import type { LineRow } from '@telecom/contract/features/lines/schemas';
import { formatPhone } from '@telecom/contract/phone';

import { call } from '../../api/call';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { HolderFields } from './HolderFields';

export function HolderSheet({ line, onClose }: { line: LineRow; onClose: () => void }) {
  const { t } = useLingui();
  const number = formatPhone(line.number);
  const form = useForm({
    defaultValues: { holderName: line.holderName ?? '', costCentre: line.costCentre ?? '' },
    send: (body) => call('editHolder', { params: { lineId: line.id }, body }).andTee(onClose),
  });

  return (
    <Sheet title={t`Holder of ${number}`} onClose={onClose}>
      {line.kind === 'mobile' && (
        <Text tone="muted">{t`A new name does not change who has access to the line.`}</Text>
      )}
      <HolderFields form={form} />
      <SubmitButton form={form} label={t`Save`} />
    </Sheet>
  );
}
