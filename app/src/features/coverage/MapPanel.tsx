import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import {
  qualities,
  qualityColours,
  technologies,
  type MapTheme,
  type Position,
  type Technology,
} from '@telecom/contract/features/coverage/rules';
import { formatCount } from '@telecom/contract/quantity';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { apiQuery } from '../../api/queries';
import { serverOrigin } from '../../device/host';
import { Message } from '../../ui/Message';
import { Segmented } from '../../ui/Segmented';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, useColors, useIsWide, useTheme } from '../../ui/theme';
import CoverageMap from './map/CoverageMap';
import { qualityNames } from './quality';
import type { Spot } from './spot';

const layers = technologies.map((value) => ({ value, label: value }));

export function MapPanel({ spot, onTap }: { spot: Spot | null; onTap: (at: Position) => void }) {
  const { t } = useLingui();
  const colors = useColors();
  const isWide = useIsWide();
  const theme = useTheme();
  const grid = useQuery(apiQuery('getCoverageGrid')).data?.grid ?? null;
  const [tech, setTech] = useState<Technology>('4G');
  const [status, setStatus] = useState<'loading' | 'drawn' | 'failed'>('loading');
  const metres = grid && formatCount(grid.cellMetres);

  return (
    <Stack grow={isWide} gap="sm">
      {status === 'failed' ? (
        <Message
          icon={MapPinOff}
          mood="muted"
          title={t`The map cannot be shown`}
          text={t`You can still search by town or address.`}
        />
      ) : (
        <>
          <Segmented label={t`Layer of the map`} choices={layers} value={tech} onChange={setTech} />
          <View style={[styles.frame, { borderColor: colors.line }]}>
            <CoverageMap
              origin={serverOrigin()}
              layer={{ grid, tech, theme }}
              spot={spot}
              words={{ map: t`Coverage map`, zoomIn: t`Zoom in`, zoomOut: t`Zoom out` }}
              onTap={onTap}
              onStatus={setStatus}
              dom={{ scrollEnabled: false, nestedScrollEnabled: true }}
            />
            {status === 'loading' && (
              <View style={StyleSheet.absoluteFill}>
                <Spinner fill />
              </View>
            )}
          </View>
          <Legend theme={theme} />
        </>
      )}
      <Text variant="caption" tone="muted">
        {metres && `${t`Estimated in squares of ${metres} m.`} `}
        {t`Places: ISTAT and GeoNames (CC BY 4.0). Borders: Natural Earth.`}
      </Text>
    </Stack>
  );
}

function Legend({ theme }: { theme: MapTheme }) {
  const { t } = useLingui();
  const { outline: borderColor } = useColors();
  return (
    <Stack row wrap gap="md">
      {qualities.map((quality) => (
        <Stack key={quality} row gap="xs">
          <View
            style={[
              styles.swatch,
              { borderColor, backgroundColor: qualityColours[theme][quality] },
            ]}
          />
          <Text variant="label">{t(qualityNames[quality])}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 360,
    borderWidth: 1,
    borderRadius: radius.section,
    overflow: 'hidden',
  },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: radius.pill },
});
