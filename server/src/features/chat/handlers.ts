import type { chatRoutes } from '@telecom/contract/features/chat/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const chatHandlers: HandlersFor<typeof chatRoutes> = {};
