import { useLingui } from '@lingui/react/macro';
import { LONGEST_LABEL } from '@telecom/contract/features/holders/rules';
import { useState } from 'react';

import { call } from '../../api/call';
import { TextField } from '../../ui/form/TextField';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  lineId: string;
  onClose: () => void;
}

export function EndAccessSheet({ lineId, handOvers, onClose }: Props & { handOvers: number }) {
  const { t } = useLingui();
  // It is about whoever had the line when the sheet opened.
  const [body] = useState({ handOvers });
  return (
    <ConfirmSheet
      lineId={lineId}
      isDanger
      title={t`End access to this line?`}
      consequence={t`The holder’s login is deleted and every link to the line ends. Nobody can sign in with it until you give it to someone. Calls and data keep working: if the SIM has not come back, block it too.`}
      label={t`End access now`}
      send={() => call('endLineAccess', { params: { lineId }, body })}
      onClose={onClose}
    />
  );
}

export function GiveLineSheet({ lineId, onClose }: Props) {
  const { t } = useLingui();
  return (
    <ConfirmSheet
      lineId={lineId}
      title={t`Who gets this line?`}
      consequence={t`Whoever has the SIM can then register, so make sure that it is in the right hands. They see the credit and this cycle’s totals, but no usage, charge or top-up from before today.`}
      label={t`Give the line`}
      field={(form) => (
        <TextField
          form={form}
          name="answer"
          label={t`New holder’s name`}
          autoFocus
          autoCapitalize="words"
          maxLength={LONGEST_LABEL}
          validate={(name) => name.trim() !== '' || t`Enter a name.`}
        />
      )}
      send={(holderName) => call('giveLine', { params: { lineId }, body: { holderName } })}
      onClose={onClose}
    />
  );
}
