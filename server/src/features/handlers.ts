import { abroadHandlers } from './abroad/handlers.ts';
import { accountHandlers } from './accounts/handlers.ts';
import { activityHandlers } from './activity/handlers.ts';
import { bulkChangeHandlers } from './bulk-changes/handlers.ts';
import { chatHandlers } from './chat/handlers.ts';
import { companyHandlers } from './company/handlers.ts';
import { coverageHandlers } from './coverage/handlers.ts';
import { custodyHandlers } from './custody/handlers.ts';
import { deviceHandlers } from './devices/handlers.ts';
import { feedHandlers } from './feed/handlers.ts';
import { fixedLineHandlers } from './fixed-lines/handlers.ts';
import { helpHandlers } from './help/handlers.ts';
import { holderHandlers } from './holders/handlers.ts';
import { invoiceHandlers } from './invoices/handlers.ts';
import { lineHandlers } from './lines/handlers.ts';
import { notificationHandlers } from './notifications/handlers.ts';
import { offerHandlers } from './offers/handlers.ts';
import { orderHandlers } from './orders/handlers.ts';
import { savingHandlers } from './savings/handlers.ts';
import { simHandlers } from './sims/handlers.ts';
import { spendHandlers } from './spend/handlers.ts';
import { systemHandlers } from './system/handlers.ts';
import { topUpHandlers } from './top-ups/handlers.ts';
import { usageHandlers } from './usage/handlers.ts';

export const handlers = {
  ...accountHandlers,
  ...feedHandlers,
  ...lineHandlers,
  ...usageHandlers,
  ...orderHandlers,
  ...offerHandlers,
  ...topUpHandlers,
  ...simHandlers,
  ...companyHandlers,
  ...invoiceHandlers,
  ...fixedLineHandlers,
  ...deviceHandlers,
  ...coverageHandlers,
  ...abroadHandlers,
  ...helpHandlers,
  ...notificationHandlers,
  ...chatHandlers,
  ...holderHandlers,
  ...bulkChangeHandlers,
  ...custodyHandlers,
  ...activityHandlers,
  ...spendHandlers,
  ...savingHandlers,
  ...systemHandlers,
};
