import { useLingui } from '@lingui/react/macro';
import type { CycleReport } from '@telecom/contract/features/usage/schemas';
import { formatEuros } from '@telecom/contract/money';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useFormatDate } from '../../i18n/use-format-date';
import { Figure } from '../../ui/Figure';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { useCharges } from './queries';

interface Props {
  query: ReturnType<typeof useCharges>;
  report: CycleReport;
  /** Scrolls away with the list. */
  above: ReactNode;
  /** Follows the totals. */
  children: ReactNode;
}

const withSign = (amountCents: number) => (amountCents > 0 ? '+' : '') + formatEuros(amountCents);

export function ChargeList({ query, report, above, children }: Props) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const header = (
    <>
      {above}
      <Section title={t`Charges and credits`} gap="md">
        <Stack row wrap gap="lg">
          <Figure label={t`Charged`} value={withSign(report.chargedCents)} />
          <Figure label={t`Credited`} value={withSign(report.creditedCents)} />
        </Stack>
        {children}
      </Section>
    </>
  );
  const empty = (
    <Message
      icon={ReceiptText}
      title={t`No charges in this cycle`}
      text={t`Fees, extras and refunds appear here as they are billed.`}
    />
  );

  return (
    <PagedList query={query} header={header} empty={empty}>
      {({ description, date, amountCents }) => (
        <Row
          title={description}
          subtitle={formatDate(date, 'day')}
          trailing={
            <Text variant="strong" tone={amountCents > 0 ? 'positive' : 'ink'}>
              {withSign(amountCents)}
            </Text>
          }
        />
      )}
    </PagedList>
  );
}
