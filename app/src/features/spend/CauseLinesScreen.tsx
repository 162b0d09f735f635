import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatEuroChange, formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import Equal from 'lucide-react-native/icons/equal';

import { pagedQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Figure } from '../../ui/Figure';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { DeepPanel } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useInvoice } from '../invoices/queries';
import { invoiceTitle } from '../invoices/words';
import { useDifference } from './queries';
import { causeNames, explain } from './words';

export function CauseLinesScreen({ route, navigation }: ScreenProps<'CauseLines'>) {
  const { invoiceId, cause } = route.params;
  const { t } = useLingui();
  const { data: invoice } = useInvoice(invoiceId);
  const total = useDifference(invoiceId).data?.causes.find((each) => each.cause === cause);
  const lines = useInfiniteQuery(
    pagedQuery('listCauseLines', { params: { invoiceId }, query: { cause } }),
  );

  return (
    <Screen
      fixed
      refreshable
      width="reading"
      title={total ? t(causeNames[total.cause]) : t`Why is this invoice different?`}
      subtitle={invoice && t(invoiceTitle(invoice))}
    >
      <PagedList
        query={lines}
        header={
          total && (
            <DeepPanel>
              <Figure
                large
                label={t`Difference, before VAT`}
                value={formatEuroChange(total.differenceCents)}
                note={t(explain(total))}
              />
            </DeepPanel>
          )
        }
        empty={<Message icon={Equal} title={t`No line has changed`} />}
      >
        {({ line, beforeCents, nowCents, differenceCents }) => {
          const [before, now] = [formatEuros(beforeCents), formatEuros(nowCents)];
          const change = t`From ${before} to ${now}`;
          return (
            <Row
              title={line ? formatPhone(line.number) : t`Company`}
              subtitle={line?.holderName ? `${line.holderName}\n${change}` : change}
              trailing={<Text variant="strong">{formatEuroChange(differenceCents)}</Text>}
              onPress={line ? () => navigation.navigate('Line', { lineId: line.id }) : undefined}
            />
          );
        }}
      </PagedList>
    </Screen>
  );
}
