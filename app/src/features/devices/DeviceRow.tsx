import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Device } from '@telecom/contract/features/devices/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../ui/Badge';
import { Meter } from '../../ui/Meter';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export const payStatusLooks = {
  regular: { label: msg`On schedule`, mood: 'accent' },
  late: { label: msg`Late`, mood: 'danger' },
  completed: { label: msg`Paid off`, mood: 'positive' },
} as const;

/** A device and how its payment stands. `line` goes beside its name. */
export function DeviceRow({ device, line }: { device: Device; line?: ReactNode }) {
  const { t } = useLingui();
  const lastDigits = device.maskedImei.slice(-4);
  return (
    <Stack row wrap style={styles.row}>
      <Stack row wrap justify="space-between" style={styles.name}>
        <Stack style={styles.words}>
          <Text variant="strong">{device.model}</Text>
          <Text variant="caption" tone="muted">
            {t`IMEI •••• ${lastDigits}`}
          </Text>
        </Stack>
        {line}
      </Stack>
      <Payment device={device} />
    </Stack>
  );
}

function Payment({ device }: { device: Device }) {
  const { t } = useLingui();
  const { label, mood } = payStatusLooks[device.payStatus];
  const { instalmentsPaid: paid, instalmentsTotal: total } = device;
  const left = total - paid;
  const progress =
    left > 0
      ? t`Instalments: ${paid} of ${total}, ${left} to go`
      : t`Instalments: ${paid} of ${total}`;
  const isOneOff = device.payMode === 'oneOff';

  return (
    <Stack gap="xs" style={styles.payment}>
      <Stack row wrap justify="space-between" gap="xs">
        <Text variant="caption">{isOneOff ? t`One-off payment` : progress}</Text>
        <Badge label={t(label)} mood={mood} />
      </Stack>
      {!isOneOff && <Meter label={progress} share={paid / total} mood={mood} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.sm, columnGap: space.xxl },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  words: { flexGrow: 1, flexBasis: 130 },
  payment: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
