import { useLingui } from '@lingui/react/macro';
import {
  qualities,
  type Quality,
  type Technology,
} from '@telecom/contract/features/coverage/rules';
import { StyleSheet, View } from 'react-native';

import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { qualityNames } from './quality';

const BAR_HEIGHTS = [7, 12, 17];

/** One technology's quality, as a phone's signal bars and in a word. */
export function Signal({ tech, quality }: { tech: Technology; quality?: Quality }) {
  const { t } = useLingui();
  const colors = useColors();
  const litBars = qualities.indexOf(quality ?? 'none');
  const name = quality ? t(qualityNames[quality]) : '–';

  return (
    <Stack accessible role="group" aria-label={`${tech} ${name}`} style={styles.signal}>
      <Stack row gap="sm">
        <Text variant="title">{tech}</Text>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => {
            const backgroundColor = index < litBars ? colors.accent : colors.mutedSoft;
            return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
          })}
        </View>
      </Stack>
      <Text variant="strong" tone={quality === 'none' ? 'warning' : 'muted'}>
        {name}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  signal: { flexGrow: 1, minWidth: 72 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 1 },
});
