import { useLingui } from '@lingui/react/macro';
import type { Comparison } from '@telecom/contract/features/offers/schemas';
import { formatEuros } from '@telecom/contract/money';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/screen';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DeepPanel } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLine } from '../lines/queries';
import { UsageFigures } from '../usage/UsageFigures';
import { OfferCard } from './OfferCard';
import { useComparison } from './queries';

export function ChangeOfferScreen({ route }: ScreenProps<'ChangeOffer'>) {
  const { lineId } = route.params;
  const { t } = useLingui();
  const query = useComparison(lineId);
  // The cards would ask for the line only once they are drawn.
  useLine(lineId);
  const name = query.data?.current.name;
  const fee = formatEuros(query.data?.current.monthlyFeeCents ?? 0);

  return (
    <Screen refreshable title={t`Change offer`} subtitle={name && t`Now: ${name} · ${fee}/month`}>
      <QueryView query={query} loading={<Skeleton heights={[160, 360]} />}>
        {(comparison) => (
          <>
            <RecentUsage {...comparison} />
            {comparison.alternatives.length === 0 && (
              <Message
                icon={Tag}
                title={t`No other offers`}
                text={t`New offers for this SIM will appear here.`}
              />
            )}
            <Stack row wrap gap="lg" align="flex-start">
              {comparison.alternatives.map((offer) => (
                <View key={offer.id} role="group" aria-label={offer.name} style={styles.card}>
                  <OfferCard lineId={lineId} offer={offer} comparison={comparison} />
                </View>
              ))}
            </Stack>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RecentUsage({ peakUsage, hasClosedCycle }: Comparison) {
  const { t } = useLingui();
  return (
    <DeepPanel>
      <Stack>
        <Text variant="heading" level={2}>{t`Recent usage`}</Text>
        <Text variant="caption" tone="muted">
          {hasClosedCycle
            ? t`The most in one month, over this one and the three before.`
            : t`This month so far: too early to say that an offer is enough.`}
        </Text>
      </Stack>
      <UsageFigures {...peakUsage} />
    </DeepPanel>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
