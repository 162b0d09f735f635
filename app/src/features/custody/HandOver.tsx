import { useLingui } from '@lingui/react/macro';
import type { LineAccess } from '@telecom/contract/features/custody/schemas';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';

import { useFormatDate } from '../../i18n/use-format-date';
import { Button } from '../../ui/Button';
import { EndAccessSheet, GiveLineSheet } from './HandOverSheets';
import { StatePanel } from './StatePanel';

interface Props {
  lineId: string;
  access: LineAccess;
  isSimLost: boolean;
}

export function HandOver({ lineId, access, isSimLost }: Props) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const [step, setStep] = useState<'end' | 'give'>();
  const close = () => setStep(undefined);
  const { holderName, closedAt, givenOn, handOvers, logins } = access;
  const hasLogin = logins.some(({ isHolder }) => isHolder);

  function describe() {
    if (closedAt) {
      const date = formatDate(closedAt, 'date');
      return t`Since ${date} nobody can sign in with this line, even with its SIM in hand.`;
    }
    if (!hasLogin && isSimLost)
      return t`No login yet. Nobody can register while the SIM is reported lost.`;
    if (!hasLogin) return t`No login yet. Whoever has the SIM can register with its number.`;
    if (!givenOn) return t`Signs in with this line. When they leave, end their access here.`;
    const date = formatDate(givenOn, 'date');
    return t`Has had this line since ${date}, and sees no details from before.`;
  }

  return (
    <>
      <StatePanel
        title={closedAt ? t`Access ended` : (holderName ?? t`Holder not named`)}
        text={describe()}
      >
        {!hasLogin && (
          <Button
            needsNetwork
            icon={UserRoundPlus}
            label={t`Give to someone`}
            onPress={() => setStep('give')}
          />
        )}
        {!closedAt && (
          <Button
            needsNetwork
            variant={hasLogin ? 'primary' : 'secondary'}
            icon={UserRoundX}
            label={t`End access`}
            onPress={() => setStep('end')}
          />
        )}
      </StatePanel>
      {step === 'end' && <EndAccessSheet lineId={lineId} handOvers={handOvers} onClose={close} />}
      {step === 'give' && <GiveLineSheet lineId={lineId} onClose={close} />}
    </>
  );
}
