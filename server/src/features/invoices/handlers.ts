import type { invoiceRoutes } from '@telecom/contract/features/invoices/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const invoiceHandlers: HandlersFor<typeof invoiceRoutes> = {};
