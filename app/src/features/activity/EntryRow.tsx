import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { isEmail } from '@telecom/contract/email';
import type { ActivityEntry } from '@telecom/contract/features/activity/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount } from '@telecom/contract/quantity';

import { useFormatDate } from '../../i18n/use-format-date';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { actions, outcomes } from './words';

const joined = (separator: string, ...parts: unknown[]) => parts.filter(Boolean).join(separator);

export function EntryRow({ entry }: { entry: ActivityEntry }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { lineId, lineNumber, bulkChange, actorLogin, amountCents } = entry;
  const { label, icon, screen } = actions[entry.action];
  const outcome = outcomes[entry.status];

  function which() {
    if (lineNumber) return joined(' · ', formatPhone(lineNumber), entry.holderName);
    const { pending = 0, done = 0, rejected = 0 } = bulkChange ?? {};
    const count = formatCount(entry.lineCount ?? pending + done + rejected);
    return count === '1' ? t`1 line` : t`${count} lines`;
  }

  function who() {
    if (!actorLogin) return t`by a deleted login`;
    const actor = entry.actorName ?? (isEmail(actorLogin) ? actorLogin : formatPhone(actorLogin));
    return t`by ${actor}`;
  }

  function whyNot() {
    const { reason, status } = entry;
    if (status === 'rejected' && reason) return t`Reason: ${reason}`;
    if (!bulkChange?.rejected) return null;
    const count = formatCount(bulkChange.rejected);
    return t`Lines rejected: ${count}`;
  }

  const when = formatDate(entry.createdAt, 'moment');
  return (
    <Row
      icon={icon}
      title={joined(' · ', t(label), amountCents ? formatEuros(amountCents) : entry.targetName)}
      subtitle={joined('\n', which(), `${when} · ${who()}`, whyNot())}
      trailing={<Badge label={t(outcome.label)} mood={outcome.mood} />}
      onPress={lineId ? () => navigation.navigate(screen, { lineId }) : undefined}
    />
  );
}
