import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { failureCode, isPassing } from '../api/api-error';
import { useDescribeFailure } from '../i18n/use-describe-failure';
import { useFormatDate } from '../i18n/use-format-date';
import { Button } from './Button';
import { Message } from './Message';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt' | 'isFetching'> & {
    refetch: () => unknown;
  };
  /** A `Skeleton` shaped like the content. */
  loading?: ReactNode;
  /** A `Message` to show when the data is an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws every state of a query, so that a screen describes only its content. */
export function QueryView<Data>({ query, loading, empty, children }: Props<Data>) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const formatDate = useFormatDate();
  const { data, error, dataUpdatedAt, isFetching, refetch } = query;
  const code = error && failureCode(error);
  const retry = { label: t`Try again`, busy: isFetching, onPress: refetch };

  // A refusal takes stored data off the screen too: the right to see it may have ended.
  if (code && !isPassing(code)) {
    return (
      <Message icon={SearchX} mood="muted" title={t`Not available`} text={describeFailure(code)} />
    );
  }
  if (data === undefined) {
    if (!code) return loading ?? <Skeleton heights={[64, 64, 64]} />;
    return (
      <Message
        icon={CloudOff}
        mood="warning"
        title={t`This did not load`}
        text={describeFailure(code)}
      >
        <Button {...retry} />
      </Message>
    );
  }

  const moment = formatDate(dataUpdatedAt, 'moment');
  return (
    <>
      {code && (
        <Notice
          mood="warning"
          text={t`Could not refresh. Updated at ${moment}.`}
          action={<Button variant="quiet" {...retry} />}
        />
      )}
      {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
    </>
  );
}
