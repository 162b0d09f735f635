import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { formatPhone } from '@telecom/contract/phone';

import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { useFormatDate } from '../../i18n/use-format-date';
import type { ScreenProps } from '../../navigation/screen';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { LineStatusNotice } from '../lines/LineStatus';
import { useLine } from '../lines/queries';
import { useSim } from './queries';
import { SimCodes } from './SimCodes';

export function SimScreen({ route }: ScreenProps<'Sim'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const describeFailure = useDescribeFailure();
  const formatDate = useFormatDate();
  const isFocused = useIsFocused();
  const line = useLine(lineId).data;
  const simTypes = { standard: t`Standard`, prepaidBusiness: t`Prepaid business` };

  return (
    <Screen refreshable title={t`SIM details`} width="reading">
      <QueryView query={useSim(lineId)} loading={<Skeleton heights={[200, 210]} />}>
        {({ number, simType, status, iccid, activatedAt }) => (
          <>
            <LineStatusNotice status={status} />
            {!iccid && <Notice mood="muted" text={describeFailure('simNotReported')} />}
            {/* The key makes it forget the codes when another screen covers this one. */}
            {iccid && status !== 'ceased' && (
              <SimCodes key={`${lineId} ${isFocused}`} lineId={lineId} />
            )}
            <Section>
              <Facts
                facts={[
                  [t`Number`, formatPhone(number)],
                  [t`Holder`, line?.holderName],
                  [t`Cost centre`, line?.costCentre],
                  ['ICCID', iccid],
                  [t`SIM type`, simType && simTypes[simType]],
                  [t`Activation date`, activatedAt && formatDate(activatedAt, 'date')],
                ]}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
