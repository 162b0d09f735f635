import { useLingui } from '@lingui/react/macro';
import type { Output } from '@telecom/contract/schemas';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { call } from '../../api/call';
import { useUser } from '../../api/session';
import type { Attempt } from '../../api/use-attempt';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { DeepPanel } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { PasswordField } from '../accounts/fields';
import { WithPassword } from '../accounts/WithPassword';

/** The codes live in this component's state alone: never in a query, so never in a cache. */
export function SimCodes({ lineId }: { lineId: string }) {
  const { t } = useLingui();
  const isWide = useIsWide();
  const seesPin = useUser().role === 'employee';
  const [codes, setCodes] = useState<Output<'revealSimCodes'>>();
  const [isAsking, setAsking] = useState(false);
  const show = seesPin ? t`Show PIN and PUK` : t`Show the PUK`;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setCodes(undefined);
    });
    return () => subscription.remove();
  }, []);

  const reveal = (body: { password: string }) =>
    call('revealSimCodes', { params: { lineId }, body }).map((revealed) => {
      setAsking(false);
      if (AppState.currentState !== 'background') setCodes(revealed);
    });

  return (
    <DeepPanel>
      <Stack row wrap gap="xl">
        {seesPin && <Figure label="PIN" value={codes?.pin ?? '••••'} />}
        <Figure label="PUK" value={codes?.puk ?? '••••••••'} />
      </Stack>
      <Text variant="caption" tone="muted">
        {seesPin
          ? t`This is the PIN that the SIM came with. After three wrong PINs, the PUK unlocks it.`
          : t`After three wrong PINs, the PUK unlocks the SIM.`}
      </Text>
      <Stack row={isWide}>
        <Button
          needsNetwork={!codes}
          variant={codes ? 'secondary' : 'primary'}
          icon={codes ? EyeOff : Eye}
          label={codes ? t`Hide` : show}
          onPress={() => (codes ? setCodes(undefined) : setAsking(true))}
        />
      </Stack>
      {isAsking && (
        <Sheet title={show} onClose={() => setAsking(false)}>
          <WithPassword>
            <RevealForm reveal={reveal} />
          </WithPassword>
        </Sheet>
      )}
    </DeepPanel>
  );
}

function RevealForm({ reveal }: { reveal: (values: { password: string }) => Attempt }) {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { password: '' },
    send: reveal,
    fieldOf: { wrongPassword: 'password' },
  });
  return (
    <>
      <Text tone="muted">{t`Enter your password again. What you see is hidden when you leave the screen.`}</Text>
      <PasswordField form={form} name="password" autoFocus />
      <SubmitButton form={form} label={t`Show`} />
    </>
  );
}
