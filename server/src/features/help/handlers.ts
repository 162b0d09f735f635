import type { helpRoutes } from '@telecom/contract/features/help/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { listFaqs, matchFaqs } from './faqs.ts';

export const helpHandlers: HandlersFor<typeof helpRoutes> = {
  async listFaqs({ db }, { caller, client, query: { q } }) {
    const reader = { role: caller.role, language: client.language };
    const items = q.trim() ? (await matchFaqs(db, q, reader)).faqs : await listFaqs(db, reader);
    return { items, nextCursor: null };
  },
};
