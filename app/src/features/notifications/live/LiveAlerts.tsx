import { useLingui } from '@lingui/react/macro';
import { useLinkTo } from '@react-navigation/native';
import type { Arrivals } from '@telecom/contract/features/notifications/schemas';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Alert } from '../../../device/alerts';
import { systemAlerts } from '../../../device/notifications';
import { kindOf } from '../kinds';
import { useOpenNotification } from '../use-open-notification';
import { AlertCard } from './AlertCard';
import { useStream } from './use-stream';

/** Shows what arrives: through the system where it may, and otherwise above the screen. */
export function LiveAlerts() {
  const { t } = useLingui();
  const [shown, setShown] = useState<Alert>();
  const open = useOpenNotification(useLinkTo());
  const onTap = useEffectEvent(open);
  useEffect(() => systemAlerts.onTap((data) => onTap(data)), []);

  function toAlert({ count, items }: Arrivals): Alert {
    const newest = items[0]!;
    const { id, lineId, title, body } = newest;
    return count === 1
      ? { title, body, data: { id, lineId, path: kindOf(newest).path } }
      : { title: t`${count} new notifications`, body: title, data: { path: '/notifications' } };
  }

  useStream(async (arrivals) => {
    const alert = toAlert(arrivals);
    const isShown = await systemAlerts.show(alert).catch(() => false);
    if (!isShown) setShown(alert);
  });

  return shown && <AlertCard alert={shown} onOpen={open} onClose={() => setShown(undefined)} />;
}
