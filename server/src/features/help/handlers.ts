import type { helpRoutes } from '@telecom/contract/features/help/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { currentMatcher } from './current-matcher.ts';

export const helpHandlers: HandlersFor<typeof helpRoutes> = {
  async listFaqs({ db }, { caller, client, query }) {
    const matcher = await currentMatcher(db);
    const reader = { role: caller.role, language: client.language };
    const items = query.q.trim() ? matcher.match(query.q, reader).faqs : matcher.list(reader);
    return { items, nextCursor: null };
  },
};
