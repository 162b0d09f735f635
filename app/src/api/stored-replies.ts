// Which replies the device keeps for reading offline.
import type { DehydratedState, InfiniteData, QueryKey } from '@tanstack/react-query';
import type { EndpointName, routes } from '@telecom/contract/routes';

type ReadName = {
  [Name in EndpointName]: (typeof routes)[Name]['method'] extends 'GET' ? Name : never;
}[EndpointName];

/**
 * A new GET endpoint does not compile until it is listed here. The store is not encrypted, so
 * `never` is for anything that holds a secret, grants access or tells where somebody is.
 */
const decisions: Record<ReadName, 'stored' | 'never'> = {
  compareOffers: 'stored',
  countUnread: 'stored',
  getAccount: 'stored',
  getBulkChange: 'stored',
  getChat: 'stored',
  getCompany: 'stored',
  getDifference: 'stored',
  getFixedLineRequest: 'stored',
  getInvoice: 'stored',
  getInvoiceFiles: 'stored',
  getLine: 'stored',
  getLineAccess: 'stored',
  getNotificationSettings: 'stored',
  getPlan: 'stored',
  getPromotion: 'stored',
  getRoaming: 'stored',
  getSavingsTotal: 'stored',
  getSim: 'stored',
  getSimBlock: 'stored',
  getSpend: 'stored',
  getTopUp: 'stored',
  getUsage: 'stored',
  listActivity: 'stored',
  listBulkChangeLines: 'stored',
  listCauseLines: 'stored',
  listCharges: 'stored',
  listCompanyTopUps: 'stored',
  listCostCentres: 'stored',
  listDevices: 'stored',
  listFaqs: 'stored',
  listFixedLineRequests: 'stored',
  listInvoiceRows: 'stored',
  listInvoices: 'stored',
  listInvoiceSends: 'stored',
  listLineDevices: 'stored',
  listLines: 'stored',
  listLinkers: 'stored',
  listNotifications: 'stored',
  listOrders: 'stored',
  listPromotions: 'stored',
  listSavings: 'stored',
  listSimLinks: 'stored',
  listThresholds: 'stored',
  listTopUps: 'stored',

  // Positions.
  getCoverage: 'never',
  getNearestPlace: 'never',
  searchPlaces: 'never',

  // Files and links.
  getBaseTile: 'never',
  getCoverageTile: 'never',
  getMapLibrary: 'never',
  getMapWorker: 'never',
  getPortals: 'never',
  openInvoicePdf: 'never',
  openInvoiceXml: 'never',
  openLinesExport: 'never',
  openSpendExport: 'never',

  // Customers' data, on an agent's computer.
  getChatCustomer: 'never',
  getQueue: 'never',
  getTranscript: 'never',

  // Of no use offline.
  getCoverageGrid: 'never',
  getHealth: 'never',
  getLiveness: 'never',
  getMetrics: 'never',
  getOpenApi: 'never',
  joinChat: 'never',
  listOptions: 'never',
  listRecentRecipients: 'never',
  listRejectedRecords: 'never',
  streamNotifications: 'never',
};

/** Android cannot read back a value of more than 2 MB, and a character takes up to three bytes. */
export const MAX_STORED_CHARACTERS = 600_000;

/** A search, also for a payment's attempt, is never stored, whatever its endpoint. */
export function isStored(queryKey: QueryKey): boolean {
  const [name, input] = queryKey as [ReadName, { query?: { q?: string; attempt?: string } }?];
  return decisions[name] === 'stored' && !input?.query?.q && !input?.query?.attempt;
}

type Reply = DehydratedState['queries'][number];

/** The newest replies that fit, with each list cut to its first page. */
export function fitInStore(replies: Reply[]): Reply[] {
  let room = MAX_STORED_CHARACTERS;
  return replies
    .map(asStored)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((reply) => {
      const size = JSON.stringify(reply).length + ','.length;
      const fits = size < room;
      if (fits) room -= size;
      return fits;
    });
}

function asStored({ state, ...reply }: Reply): Reply {
  const isPaged = reply.queryType === 'infinite';
  const data = isPaged ? firstPage(state.data as InfiniteData<unknown>) : state.data;
  // A refresh that failed today says nothing about the next start, which always tries again.
  return {
    ...reply,
    state: { ...state, data, status: 'success', error: null, isInvalidated: true },
  };
}

function firstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
