import { useLingui } from '@lingui/react/macro';
import { ScrollView, StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/screen';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { space, useIsWide } from '../../ui/theme';
import { LineFrame } from '../lines/LineFrame';
import { useLine } from '../lines/queries';
import { ChargeList } from './ChargeList';
import { CycleFilter } from './CycleFilter';
import { CycleTotals } from './CycleTotals';
import { DailyData } from './DailyData';
import { ForecastNotices } from './ForecastNotices';
import { useCharges, useCycleReport } from './queries';

export function UsageScreen({ route, navigation }: ScreenProps<'Usage'>) {
  const { lineId, month } = route.params;
  const { t } = useLingui();
  const isWide = useIsWide();
  const line = useLine(lineId).data;
  const usage = useCycleReport(lineId, month);
  const charges = useCharges(lineId, month);

  return (
    <LineFrame fixed refreshable title={t`Usage and charges`} lineId={lineId}>
      <QueryView query={usage} loading={<Skeleton heights={[44, 140, 320]} />}>
        {(report) => {
          const overview = (
            <>
              {line?.cycleStartsOn === report.startsOn && <ForecastNotices line={line} />}
              <CycleTotals report={report} />
              <DailyData report={report} />
            </>
          );
          return (
            <>
              <CycleFilter
                cycles={report.cycles}
                shown={report}
                month={month ?? report.month}
                onChange={(chosen) => navigation.setParams({ month: chosen })}
              />
              <Stack row grow gap="lg" align="stretch">
                {isWide && (
                  <ScrollView style={styles.overview} contentContainerStyle={styles.sections}>
                    {overview}
                  </ScrollView>
                )}
                <Stack grow>
                  <ChargeList query={charges} report={report} above={!isWide && overview}>
                    {line?.simType === 'prepaidBusiness' && (
                      <Row
                        title={t`Top-ups are listed apart`}
                        onPress={() => navigation.navigate('TopUps', { lineId })}
                      />
                    )}
                  </ChargeList>
                </Stack>
              </Stack>
            </>
          );
        }}
      </QueryView>
    </LineFrame>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1.5, flexBasis: 0 },
  sections: { gap: space.lg, paddingBottom: space.xxl },
});
