import { useLingui } from '@lingui/react/macro';
import type { Difference } from '@telecom/contract/features/spend/schemas';
import { formatEuroChange, formatEuros } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { CauseChart } from './CauseChart';
import type { useDifference } from './queries';

interface Props {
  invoiceId: string;
  query: ReturnType<typeof useDifference>;
}

/** Draws nothing for a document that has none to be compared with. */
export function DifferenceSection({ invoiceId, query }: Props) {
  return (
    <QueryView query={query} loading={<Skeleton heights={[160]} />}>
      {(difference) => <Explanation invoiceId={invoiceId} {...difference} />}
    </QueryView>
  );
}

function Explanation(props: Difference & { invoiceId: string }) {
  const { invoiceId, previous, differenceCents, isItemised, causes } = props;
  const { t } = useLingui();
  const formatDate = useFormatDate();
  if (!previous) return null;

  const date = formatDate(previous.issuedAt, 'date');
  const amount = formatEuros(previous.amountCents);
  return (
    <Section title={t`Why is this invoice different?`}>
      <Figure
        label={t`Against the one before`}
        value={formatEuroChange(differenceCents)}
        note={t`It was ${amount} on ${date}`}
      />
      {!isItemised && (
        <Notice
          mood="muted"
          text={t`The causes will appear once both invoices have all their items.`}
        />
      )}
      {causes.length > 0 && <CauseChart invoiceId={invoiceId} causes={causes} />}
      {causes.length === 0 && isItemised && <Text tone="muted">{t`Nothing has changed.`}</Text>}
    </Section>
  );
}
