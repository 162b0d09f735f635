import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { failureCode, isPassing } from '../api/api-error';
import { useIsOnline } from '../device/network';
import { useDescribeFailure } from '../i18n/use-describe-failure';
import { Button } from './Button';
import { Message } from './Message';
import { Skeleton } from './Skeleton';
import { useStamp } from './stamps';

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
  const isOnline = useIsOnline();
  useStamp(query);
  const { data, error, isFetching, refetch } = query;
  const code = error && failureCode(error);

  if (code && !isPassing(code)) {
    return (
      <Message icon={SearchX} mood="muted" title={t`Not available`} text={describeFailure(code)} />
    );
  }
  if (data === undefined) {
    if (!error) return loading ?? <Skeleton heights={[64, 64, 64]} />;
    if (!isOnline) {
      return (
        <Message
          icon={WifiOff}
          mood="muted"
          title={t`Not saved on this device`}
          text={t`It will load by itself when the connection is back.`}
        />
      );
    }
    return (
      <Message
        icon={CloudOff}
        mood="warning"
        title={t`This did not load`}
        text={describeFailure(error)}
      >
        <Button label={t`Try again`} busy={isFetching} onPress={refetch} />
      </Message>
    );
  }

  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
