import type { chatRoutes } from '@telecom/contract/features/chat/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getChatCustomer } from './customer.ts';
import { claimChat, getQueue, leaveQueue, releaseChat } from './queue.ts';
import { joinChat } from './room.ts';
import { ownThread, requireThread } from './threads.ts';
import { transcriptOf } from './transcript.ts';

export const chatHandlers: HandlersFor<typeof chatRoutes> = {
  getChat: async ({ db }, { caller }) => transcriptOf(db, await ownThread(db, caller)),
  getTranscript: async ({ db }, { caller, params, query }) =>
    transcriptOf(db, await requireThread(db, caller, params.threadId), query.before),
  joinChat,
  leaveQueue,
  getQueue,
  getChatCustomer,
  claimChat,
  releaseChat,
};
