import { useLingui } from '@lingui/react/macro';

import { call } from '../../api/call';
import { answerConfirmation } from '../../api/confirmation';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { CodeField } from './fields';
import { OwnCodeSteps } from './OwnCodeSteps';

export function ConfirmationSheet() {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { code: '' },
    send: (body) => call('confirmSession', { body }).map(() => answerConfirmation(true)),
    fieldOf: { wrongCode: 'code' },
  });
  return (
    <Sheet title={t`Confirm that it is you`} onClose={() => answerConfirmation(false)}>
      <OwnCodeSteps
        purpose="confirm"
        intro={t`You were signed in automatically, so before your first change we text a code to your SIM. We ask only once.`}
      >
        <CodeField form={form} name="code" />
        <SubmitButton form={form} label={t`Confirm and continue`} />
      </OwnCodeSteps>
    </Sheet>
  );
}
