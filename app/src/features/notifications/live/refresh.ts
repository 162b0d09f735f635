import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Subject } from '@telecom/contract/features/notifications/rules';
import type { EndpointName } from '@telecom/contract/routes';

/** However often a large company's data changes, what is on screen is read at most this often. */
const PAUSE_MS = 2000;
/** Each page of a list is a request, so one that was scrolled further waits for a manual refresh. */
const MOST_PAGES = 3;

export type Refreshable = Subject | 'inbox';

const readsOf: Record<Refreshable, EndpointName[]> = {
  inbox: ['listNotifications', 'countUnread'],
  lines: [
    'getLine',
    'listLines',
    'getSim',
    'getSimBlock',
    'getLineAccess',
    'listActivity',
    'listSimLinks',
    'getPlan',
    'compareOffers',
    'listOrders',
    'getBulkChange',
    'listBulkChangeLines',
    'getTopUp',
    'listTopUps',
    'listCompanyTopUps',
    'listSavings',
    'getSavingsTotal',
    'getCompany',
  ],
  usage: ['getLine', 'getUsage', 'listCharges', 'getCompany'],
  invoices: [
    'listInvoices',
    'getInvoice',
    'listInvoiceRows',
    'listInvoiceSends',
    'getInvoiceFiles',
    'getDifference',
    'listCauseLines',
    'getSpend',
    'getCompany',
  ],
  fixedLines: ['listFixedLineRequests', 'getFixedLineRequest', 'getCompany'],
  company: ['getCompany', 'listPromotions', 'getPromotion', 'listDevices', 'listLineDevices'],
};

export async function refresh(queryClient: QueryClient, subject: Refreshable): Promise<void> {
  const predicate = ({ queryKey, state }: Query) =>
    readsOf[subject]?.some((name) => name === queryKey[0]) && pagesIn(state.data) <= MOST_PAGES;
  // A read under way may predate the change, and invalidating alone would settle for its answer.
  await queryClient.refetchQueries(
    { predicate, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

function pagesIn(data: unknown): number {
  return (data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1;
}

/** The first change of a subject is read at once, and all that follow it closely in one more read. */
export function paced(read: (subject: Refreshable) => Promise<void>) {
  const stale = new Set<Refreshable>();
  const busy = new Set<Refreshable>();

  async function catchUp(subject: Refreshable) {
    busy.add(subject);
    while (stale.delete(subject)) {
      await read(subject);
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
    busy.delete(subject);
  }

  return (subject: Refreshable) => {
    stale.add(subject);
    if (!busy.has(subject)) void catchUp(subject);
  };
}
