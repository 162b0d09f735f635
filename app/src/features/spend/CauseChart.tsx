import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { lineCauses } from '@telecom/contract/features/spend/rules';
import { formatEuroChange } from '@telecom/contract/money';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors, useSeriesColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { causeNames, explain, type Cause } from './words';

const CHEVRON = 20;

/** A bar for each cause, all on one scale: rises to the right of zero, and falls to its left. */
export function CauseChart({ invoiceId, causes }: { invoiceId: string; causes: Cause[] }) {
  const navigation = useNavigation();
  const amounts = causes.map(({ differenceCents }) => differenceCents);
  const scale = { least: Math.min(0, ...amounts), most: Math.max(0, ...amounts) };

  return (
    <Stack gap="xs">
      {causes.map((each) => {
        const cause = lineCauses.find((known) => known === each.cause);
        const content = <CauseRow cause={each} scale={scale} opens={cause !== undefined} />;
        return cause ? (
          <Touchable
            key={cause}
            style={styles.row}
            onPress={() => navigation.navigate('CauseLines', { invoiceId, cause })}
          >
            {content}
          </Touchable>
        ) : (
          <View key={each.cause} style={styles.row}>
            {content}
          </View>
        );
      })}
    </Stack>
  );
}

interface RowProps {
  cause: Cause;
  scale: { least: number; most: number };
  opens: boolean;
}

function CauseRow({ cause, scale: { least, most }, opens }: RowProps) {
  const { t } = useLingui();
  const colors = useColors();
  const [fallColor, riseColor] = useSeriesColors();
  const { differenceCents } = cause;
  const percent = (cents: number) => `${(100 * cents) / (most - least || 1)}%` as const;
  const bar =
    differenceCents > 0
      ? { left: percent(-least), backgroundColor: riseColor }
      : { right: percent(most), backgroundColor: fallColor };

  return (
    <>
      <Stack grow gap="xs">
        <Stack row wrap justify="space-between" style={{ columnGap: space.sm }}>
          <Text variant="strong">{t(causeNames[cause.cause])}</Text>
          <Text variant="strong">{formatEuroChange(differenceCents)}</Text>
        </Stack>
        <View aria-hidden style={[styles.track, { backgroundColor: colors.mutedSoft }]}>
          <View style={[styles.bar, bar, { width: percent(Math.abs(differenceCents)) }]} />
        </View>
        <Text variant="caption" tone="muted">
          {t(explain(cause))}
        </Text>
      </Stack>
      <View style={styles.chevron}>
        {opens && <Icon icon={ChevronRight} tone="muted" size={CHEVRON} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.section,
  },
  track: { height: space.sm, borderRadius: 2 },
  bar: { position: 'absolute', height: '100%', minWidth: 2, borderRadius: 2 },
  chevron: { width: CHEVRON },
});
