import { abroadHandlers } from './abroad/handlers.ts';
import { accountHandlers } from './accounts/handlers.ts';
import { chatHandlers } from './chat/handlers.ts';
import { companyHandlers } from './company/handlers.ts';
import { coverageHandlers } from './coverage/handlers.ts';
import { deviceHandlers } from './devices/handlers.ts';
import { feedHandlers } from './feed/handlers.ts';
import { fixedLineHandlers } from './fixed-lines/handlers.ts';
import { helpHandlers } from './help/handlers.ts';
import { invoiceHandlers } from './invoices/handlers.ts';
import { lineHandlers } from './lines/handlers.ts';
import { notificationHandlers } from './notifications/handlers.ts';
import { offerHandlers } from './offers/handlers.ts';
import { orderHandlers } from './orders/handlers.ts';
import { simHandlers } from './sims/handlers.ts';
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
  ...systemHandlers,
};
