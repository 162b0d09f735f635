import type { systemRoutes } from '@telecom/contract/features/system/routes';
import { openApiDocument } from '@telecom/contract/openapi';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';

import type { HandlersFor } from '../../http/handler.ts';
import { getMetrics } from './metrics.ts';

const PROBE_TIMEOUT_MS = 3000;

export const systemHandlers: HandlersFor<typeof systemRoutes> = {
  getLiveness: async () => ({ status: 'ok' }),
  async getHealth({ db }) {
    await pTimeout(sql`select`.execute(db), { milliseconds: PROBE_TIMEOUT_MS });
    return { status: 'ok' };
  },
  getMetrics,
  getOpenApi: async () => openApiDocument,
};
