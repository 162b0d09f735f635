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
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { outcomes } from '../bulk-changes/words';
import { describeLine } from '../holders/describe';
import { actions } from './words';

const joined = (separator: string, ...parts: (string | null)[]) =>
  parts.filter(Boolean).join(separator);

export function EntryRow({ entry }: { entry: ActivityEntry }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { lineId, lineNumber, bulkChange, amountCents, status, reason } = entry;
  const { label, icon, screen } = actions[entry.action];

  function which() {
    if (lineNumber) return describeLine(lineNumber, entry.holderName);
    const { pending = 0, done = 0, rejected = 0 } = bulkChange ?? {};
    const count = formatCount(entry.lineCount ?? pending + done + rejected);
    return count === '1' ? t`1 line` : t`${count} lines`;
  }

  function whyNot() {
    if (status === 'rejected' && reason) return t`Reason: ${reason}`;
    if (!bulkChange?.rejected) return null;
    const count = formatCount(bulkChange.rejected);
    return t`Lines rejected: ${count}`;
  }

  function open() {
    if (bulkChange) navigation.navigate('BulkChange', { bulkChangeId: bulkChange.id });
    else if (lineId) navigation.navigate(screen, { lineId });
    else navigation.navigate('Tabs', { screen: 'Lines' }, { pop: true });
  }

  return (
    <Row
      icon={icon}
      title={joined(' · ', t(label), amountCents ? formatEuros(amountCents) : entry.targetName)}
      subtitle={joined('\n', which(), whyNot())}
      trailing={<Signature {...entry} />}
      onPress={open}
    />
  );
}

/** Who, when and how it ended: a column in a wide window, and a line of its own on a phone. */
function Signature({ actorLogin, actorName, createdAt, status }: ActivityEntry) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { label, mood } = outcomes[status];
  const login = actorLogin && !isEmail(actorLogin) ? formatPhone(actorLogin) : actorLogin;
  const actor = actorName ?? login;

  return (
    <Stack gap="xs" style={{ width: useIsWide() ? 260 : '100%' }}>
      <Text variant="caption">{actor ? t`by ${actor}` : t`by a deleted login`}</Text>
      <Stack row wrap justify="space-between" gap="sm">
        <Text variant="caption" tone="muted">
          {formatDate(createdAt, 'moment')}
        </Text>
        <Badge label={t(label)} mood={mood} />
      </Stack>
    </Stack>
  );
}
