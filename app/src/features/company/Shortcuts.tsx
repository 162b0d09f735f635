import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconDisc } from '../../ui/Icon';
import { useIsCramped } from '../../ui/pane';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InvoicePicker } from '../invoices/InvoicePicker';
import { LinePicker } from '../lines/LinePicker';

const jobs = [
  { name: 'find', icon: Search, label: msg`Find a line` },
  { name: 'block', icon: Lock, label: msg`Block a SIM` },
  { name: 'send', icon: Send, label: msg`Send an invoice` },
] as const;

/** A manager's commonest jobs. Each asks "which one?" and leads straight there. */
export function Shortcuts() {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const [job, setJob] = useState<(typeof jobs)[number]>();
  const picker = { title: job ? t(job.label) : '', onClose: () => setJob(undefined) };
  const fitAbreast = !useIsCramped();

  return (
    <Stack row={fitAbreast} align="stretch" style={styles.shortcuts}>
      {jobs.map((each) => (
        <Touchable
          key={each.name}
          onPress={() => setJob(each)}
          style={[styles.shortcut, fitAbreast ? styles.abreast : styles.stacked]}
        >
          <IconDisc icon={each.icon} />
          <Text variant="label" align={fitAbreast ? 'center' : undefined}>
            {t(each.label)}
          </Text>
        </Touchable>
      ))}
      {job?.name === 'find' && (
        <LinePicker {...picker} onChoose={(lineId) => navigate('Line', { lineId })} />
      )}
      {job?.name === 'block' && (
        <LinePicker
          {...picker}
          kind="mobile"
          onChoose={(lineId) => navigate('LostOrStolen', { lineId })}
        />
      )}
      {job?.name === 'send' && (
        <InvoicePicker
          {...picker}
          onChoose={(invoiceId) => navigate('Invoice', { invoiceId, start: 'send' })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  shortcuts: { margin: -space.sm },
  shortcut: { alignItems: 'center', padding: space.sm, borderRadius: radius.section },
  abreast: { flex: 1, gap: space.xs },
  stacked: { flexDirection: 'row', gap: space.md },
});
