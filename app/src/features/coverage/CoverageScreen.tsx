import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../device/network';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/theme';
import { CoverageCard } from './CoverageCard';
import { LocateButton } from './LocateButton';
import { MapPanel } from './MapPanel';
import { PlaceSearch } from './PlaceSearch';
import type { Spot } from './spot';

export function CoverageScreen() {
  const { t } = useLingui();
  const isWide = useIsWide();
  const [spot, setSpot] = useState<Spot | null>(null);

  if (!useIsOnline() && !spot) {
    return (
      <Screen title={t`Coverage`}>
        <Message
          icon={WifiOff}
          mood="muted"
          title={t`Coverage needs a connection`}
          text={t`The map and the search come back with it.`}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t`Coverage`}>
      <Stack row={isWide} grow={isWide} gap="lg" align="stretch">
        <Stack gap="xs" style={isWide && styles.side}>
          <PlaceSearch onChoose={(place) => setSpot({ ...place, from: 'search' })} />
          <LocateButton onLocate={(position) => setSpot({ ...position, from: 'location' })} />
          <CoverageCard spot={spot} />
        </Stack>
        <MapPanel spot={spot} onTap={(position) => setSpot({ ...position, from: 'map' })} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ side: { width: '36%', minWidth: 300 } });
