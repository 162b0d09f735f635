import { useLingui } from '@lingui/react/macro';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../device/network';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { space } from './theme';

/** What makes a `VirtualList` fetch the next page near its end. */
export function usePaging(query: UseInfiniteQueryResult<unknown[]>) {
  const { data, hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage } = query;
  // The list tells of its end only once, which may be while it is being refreshed.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const isDue = endReachedAt === data?.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isDue) void fetchNextPage({ cancelRefetch: false });
  }, [isDue, fetchNextPage]);

  return {
    ListFooterComponent: <Footer hasMore={hasNextPage} isLoading={isFetchingNextPage} />,
    onEndReached: () => setEndReachedAt(data?.length),
  };
}

function Footer({ hasMore, isLoading }: { hasMore: boolean; isLoading: boolean }) {
  const { t } = useLingui();
  const isCutShort = !useIsOnline() && hasMore;
  return (
    <View style={styles.footer}>
      {isCutShort ? (
        <Text variant="caption" tone="muted" align="center">
          {t`The rest of the list needs a connection.`}
        </Text>
      ) : (
        isLoading && <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: space.huge, justifyContent: 'center' },
});
