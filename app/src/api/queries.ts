import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  type QueryKey,
} from '@tanstack/react-query';
import type { EndpointName } from '@telecom/contract/routes';
import type { Input, Output } from '@telecom/contract/schemas';

import { call, type InputArgument } from './call';
import { isStored } from './stored-replies';

/** For `useQuery`. The key is the endpoint's name and its input. */
export function apiQuery<Name extends EndpointName>(name: Name, ...input: InputArgument<Name>) {
  return queryOptions({ ...keyed([name, ...input]), queryFn: () => read(name, input) });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
type ItemOf<Name extends EndpointName> = Output<Name> extends Page<infer Item> ? Item : never;

/** For `useInfiniteQuery`. Its data is the items of all pages so far, kept while a filter changes. */
export function pagedQuery<Name extends EndpointName>(
  name: Name,
  input: Input<Name> & { query: object },
) {
  return infiniteQueryOptions({
    ...keyed([name, input, 'paged']),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) => {
      const argument: unknown = [{ ...input, query: { ...input.query, cursor } }];
      return read(name, argument as InputArgument<Name>) as Promise<Page<ItemOf<Name>>>;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** The store mirrors the cache, so a stored reply must not be collected when its screen closes. */
function keyed<Key extends QueryKey>(queryKey: Key) {
  return { queryKey, gcTime: isStored(queryKey) ? Infinity : undefined };
}

async function read<Name extends EndpointName>(name: Name, input: InputArgument<Name>) {
  const result = await call(name, ...input);
  if (result.isErr()) throw result.error;
  return result.value;
}
