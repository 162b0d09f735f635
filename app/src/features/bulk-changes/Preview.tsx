import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { BulkPreview, BulkRequest } from '@telecom/contract/features/bulk-changes/schemas';
import { formatEuros } from '@telecom/contract/money';
import { formatCount } from '@telecom/contract/quantity';
import { useState } from 'react';

import { isPassing } from '../../api/api-error';
import { call } from '../../api/call';
import { apiQuery } from '../../api/queries';
import { useAction } from '../../api/use-action';
import { randomId } from '../../device/random-id';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { useFormatDate } from '../../i18n/use-format-date';
import { Facts } from '../../ui/Facts';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { LongList } from '../../ui/LongList';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeLine } from '../holders/describe';
import { useOrderStart } from '../offers/use-order-start';
import { obstacleName } from './words';

/** Longer lists of skipped lines start folded, or they would push the button out of sight. */
const FEW = 3;

interface Props {
  request: BulkRequest;
  today: string;
  onOrdered: (bulkChangeId: string) => void;
}

/** What a bulk change costs and leaves out, with the button that orders it. */
export function Preview({ request, today, onOrdered }: Props) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const preview = useQuery({
    ...apiQuery('previewBulkChange', { body: request }),
    placeholderData: keepPreviousData,
  });
  // Trying again repeats the key, so a lost reply never leads to a second order.
  const [attempt] = useState(randomId);

  const ordering = useAction(({ lines, totalCents }: BulkPreview) =>
    call('createBulkChange', {
      headers: { 'idempotency-key': `${attempt}-${request.endsOn ?? 'endless'}` },
      body: { ...request, agreed: { lines, totalCents } },
    })
      .andTee(({ id }) => onOrdered(id))
      .orTee(({ code }) => isPassing(code) || preview.refetch()),
  );
  const mayHaveOrdered = ordering.failure !== undefined && isPassing(ordering.failure.code);

  return (
    <QueryView query={preview}>
      {(data) => (
        <>
          <Terms request={request} today={today} preview={data} />
          <Skipped groups={data.skipped} />
          {data.lines > 0 || mayHaveOrdered ? (
            <SubmitButton
              form={{ ...ordering, submit: () => ordering.run(data) }}
              label={t`Confirm and order`}
            />
          ) : (
            <Notice mood="warning" text={describeFailure('noLineQualifies')} />
          )}
        </>
      )}
    </QueryView>
  );
}

function Terms({
  request: { type, endsOn },
  today,
  preview,
}: Omit<Props, 'onOrdered'> & { preview: BulkPreview }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const start = useOrderStart(today);
  const isAdding = type === 'addOption';
  return (
    <Facts
      facts={[
        [t`Lines`, `${formatCount(preview.lines)} × ${formatEuros(preview.feeCents)}`],
        [
          isAdding ? t`Total cost a month` : t`Total saving a month`,
          formatEuros(preview.totalCents),
        ],
        [isAdding ? t`Starts` : t`Ends`, start],
        [t`Last day`, endsOn && formatDate(endsOn, 'date')],
      ]}
    />
  );
}

function Skipped({ groups }: { groups: BulkPreview['skipped'] }) {
  const { t } = useLingui();
  if (groups.length === 0) return null;
  const total = formatCount(groups.reduce((sum, { count }) => sum + count, 0));

  return (
    <Stack gap="md">
      <Text
        variant="strong"
        tone="warning"
        level={3}
      >{t`Lines that do not qualify: ${total}`}</Text>
      {groups.map(({ obstacle, count, lines }) => (
        <Stack key={obstacle} row wrap justify="space-between">
          <Text variant="label">{`${t(obstacleName(obstacle))} (${formatCount(count)})`}</Text>
          <LongList items={lines} shownAtFirst={count > FEW ? 0 : FEW} moreLabel={t`Show`}>
            {({ id, number, holderName }) => (
              <Stack key={id} style={{ width: '100%' }}>
                <Text variant="caption" tone="muted">
                  {describeLine(number, holderName)}
                </Text>
              </Stack>
            )}
          </LongList>
        </Stack>
      ))}
    </Stack>
  );
}
