import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { systemAlerts } from '../../device/notifications';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function PermissionBanner() {
  const { t } = useLingui();
  // As a query it is read again when the user comes back from the system's settings.
  const { data: permission = 'granted', refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: systemAlerts.permission,
  });
  if (permission === 'granted') return null;

  const { text, ...button } = {
    unasked: {
      text: t`Let this phone show alerts as they arrive.`,
      label: t`Allow notifications`,
      onPress: () => systemAlerts.askPermission().then(() => refetch()),
    },
    denied: {
      text: t`Notifications are off on this phone. You still find them in the app.`,
      label: t`Open system settings`,
      onPress: () => Linking.openSettings(),
    },
  }[permission];
  return <Notice mood="accent" text={text} action={<Button variant="quiet" {...button} />} />;
}
