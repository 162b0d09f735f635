import { useLingui } from '@lingui/react/macro';
import { dayInRome, daysBetween } from '@telecom/contract/calendar';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { Order } from '@telecom/contract/features/orders/schemas';

import { useFormatDate } from '../../i18n/use-format-date';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { orderNames, orderStatuses } from './order-words';
import { useLatestOrders } from './queries';

const DECISION_SHOWN_DAYS = 7;

/** The line's pending and recently decided orders. Mostly, nothing. */
export function LineOrders({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const orders = useLatestOrders(line.id).filter(
    ({ decidedAt }) =>
      !decidedAt || daysBetween(dayInRome(new Date(decidedAt)), line.today) <= DECISION_SHOWN_DAYS,
  );
  if (orders.length === 0) return null;

  return (
    <Section title={t`Requested changes`} gap="sm">
      <Stack role="list" gap="xs" aria-live="polite">
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </Stack>
    </Section>
  );
}

function OrderRow({ order }: { order: Order }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { label, mood } = orderStatuses[order.status];
  const moment = formatDate(order.decidedAt ?? order.createdAt, 'moment');

  return (
    <Stack role="listitem">
      <Row
        title={order.targetName}
        subtitle={`${t(orderNames[order.type])} · ${moment}`}
        trailing={<Badge label={t(label)} mood={mood} />}
      />
      {order.status === 'rejected' && (
        <Text variant="caption" tone="danger">
          {order.reason || t`No reason was given.`}
        </Text>
      )}
    </Stack>
  );
}
