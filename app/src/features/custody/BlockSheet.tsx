import { useLingui } from '@lingui/react/macro';
import type { BlockAction } from '@telecom/contract/features/custody/rules';

import { call } from '../../api/call';
import { useUser } from '../../api/session';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PasswordField } from '../accounts/fields';
import { useAccount } from '../accounts/queries';
import { actionWords } from './block-words';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  lineId: string;
  onClose: () => void;
}

export function BlockSheet({ lineId, action, onClose }: Props & { action: BlockAction }) {
  const { t } = useLingui();
  const { role } = useUser();
  if (role === 'employee' && action === 'blockSim') {
    return <OwnBlockSheet lineId={lineId} onClose={onClose} />;
  }

  const params = { lineId };
  const { label, consequence, confirm } = actionWords[action];
  // A manager voids the password by repeating the holder's report.
  const isReport = action === 'blockSim' || action === 'voidPassword';
  return (
    <ConfirmSheet
      lineId={lineId}
      isDanger={isReport}
      title={t(label)}
      consequence={t(consequence)}
      label={t(confirm)}
      send={() => (isReport ? call('blockSim', { params, body: {} }) : call(action, { params }))}
      onClose={onClose}
    />
  );
}

function OwnBlockSheet({ lineId, onClose }: Props) {
  const { t } = useLingui();
  const account = useAccount().data;
  const { label, confirm } = actionWords.blockSim;

  // Setting one would take a code, which goes to whoever has the SIM.
  if (account?.hasPassword === false) {
    return (
      <Sheet title={t(label)} onClose={onClose}>
        <Text>{t`This takes a password, and your login has none. Ask one of your company’s managers: they can block the SIM at once.`}</Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      lineId={lineId}
      isDanger
      title={t(label)}
      consequence={t`You stay signed in here, and are signed out everywhere else. Only a manager can unblock the SIM.`}
      label={t(confirm)}
      field={(form) => <PasswordField form={form} name="answer" autoFocus />}
      send={(password) => call('blockSim', { params: { lineId }, body: { password } })}
      onClose={onClose}
    />
  );
}
