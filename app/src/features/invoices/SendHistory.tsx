import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { InvoiceSend } from '@telecom/contract/features/invoices/schemas';

import { useFormatDate } from '../../i18n/use-format-date';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import type { useSends } from './queries';

const badges = {
  queued: { label: msg`Queued`, mood: 'warning' },
  sent: { label: msg({ message: 'Sent', context: 'invoice' }), mood: 'positive' },
  failed: { label: msg({ message: 'Failed', context: 'invoice' }), mood: 'danger' },
} as const;

export function SendHistory({ query }: { query: ReturnType<typeof useSends> }) {
  const { t } = useLingui();
  if (query.isPending || query.data?.length === 0) return null;

  return (
    <Section title={t`E-mails`} gap="sm">
      <Stack aria-live="polite">
        <QueryView query={query}>
          {(sends) => sends.map((send) => <Recipients key={send.id} send={send} />)}
        </QueryView>
      </Stack>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t`Show earlier e-mails`}
          needsNetwork
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}

function Recipients({ send }: { send: InvoiceSend }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  return send.recipients.map((recipient) => {
    const { label, mood } = badges[recipient.status];
    const moment = formatDate(recipient.sentAt ?? send.requestedAt, 'moment');
    const reason = reasonOf(recipient);
    return (
      <Row
        key={recipient.address}
        title={recipient.address}
        subtitle={reason ? `${moment} · ${t(reason)}` : moment}
        trailing={<Badge label={t(label)} mood={mood} />}
      />
    );
  });
}

function reasonOf({ status, problem }: InvoiceSend['recipients'][number]) {
  if (problem === 'refused') return msg`The mail server refused it. Check the address.`;
  if (status === 'failed') return msg`We tried for a day without success. Send it again.`;
  if (problem === 'mailUnavailable') return msg`Mail is unavailable. It will go out by itself.`;
  if (problem === 'fileUnavailable') return msg`It will go out as soon as the PDF is ready.`;
  return undefined;
}
