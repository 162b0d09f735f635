import { accountHandlers } from './accounts/handlers.ts';
import { feedHandlers } from './feed/handlers.ts';
import { lineHandlers } from './lines/handlers.ts';
import { systemHandlers } from './system/handlers.ts';

export const handlers = {
  ...accountHandlers,
  ...feedHandlers,
  ...lineHandlers,
  ...systemHandlers,
};
