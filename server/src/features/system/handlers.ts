import type { systemRoutes } from '@telecom/contract/features/system/routes';
import { openApiDocument } from '@telecom/contract/openapi';
import { sql } from 'kysely';

import type { HandlersFor } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';

const document = openApiDocument();

export const systemHandlers: HandlersFor<typeof systemRoutes> = {
  async getHealth({ db, log }) {
    await sql`select`.execute(db).catch((err: unknown) => {
      log.error({ err }, 'the database does not answer');
      throw new Refusal('unavailable');
    });
    return { status: 'ok' };
  },
  getOpenApi: async () => document,
};
