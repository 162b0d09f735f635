import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Device } from '@telecom/contract/features/devices/schemas';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/Badge';
import { Meter } from '../../ui/Meter';
import { useHasRoom } from '../../ui/pane';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export const payStatusLooks = {
  regular: { label: msg`On schedule`, mood: 'accent' },
  late: { label: msg`Late`, mood: 'danger' },
  completed: { label: msg`Paid off`, mood: 'positive' },
} as const;

/** A device, its line and how its payment stands: in columns, where there is room. */
export function DeviceRow({ device, line }: { device: Device; line?: ReactNode }) {
  const { t } = useLingui();
  const lastDigits = device.maskedImei.slice(-4);
  const hasRoom = useHasRoom();
  return (
    <Stack row={hasRoom} gap={hasRoom ? 'xl' : 'xs'}>
      <Stack grow={hasRoom}>
        <Text variant="strong">{device.model}</Text>
        <Text variant="caption" tone="muted">
          {t`IMEI •••• ${lastDigits}`}
        </Text>
      </Stack>
      {line && <Stack grow={hasRoom}>{line}</Stack>}
      <Stack grow={hasRoom}>
        <Payment device={device} />
      </Stack>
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
    <Stack gap="xs">
      <Stack row wrap justify="space-between" gap="xs">
        <Text variant="caption">{isOneOff ? t`One-off payment` : progress}</Text>
        <Badge label={t(label)} mood={mood} />
      </Stack>
      {!isOneOff && <Meter label={progress} share={paid / total} mood={mood} />}
    </Stack>
  );
}
