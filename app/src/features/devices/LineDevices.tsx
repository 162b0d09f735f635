import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { DeviceRow } from './DeviceRow';

export function useLineDevices(lineId: string) {
  return useQuery({
    ...apiQuery('listLineDevices', { params: { lineId }, query: {} }),
    select: (page) => page.items,
    enabled: useUser().role === 'manager',
  });
}

/** Draws nothing for an employee, who is not shown the company's devices. */
export function LineDevices({ query }: { query: ReturnType<typeof useLineDevices> }) {
  const { t } = useLingui();
  if (!query.isEnabled) return null;
  return (
    <Section title={t`Device`}>
      <QueryView
        query={query}
        loading={<Skeleton heights={[24]} />}
        empty={<Text tone="muted">{t`No device is linked to this line.`}</Text>}
      >
        {(devices) => devices.map((device) => <DeviceRow key={device.id} device={device} />)}
      </QueryView>
    </Section>
  );
}
