import { z } from 'zod';

import { instant, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import type { feedRoutes } from './routes.ts';

export const feedSchemas = {
  listRejectedRecords: {
    summary: 'List the billing records that could not be loaded, newest first',
    query: pageQuery,
    output: pageOf(
      z.object({
        source: z.string().describe('`billing`, or the path of an imported file.'),
        kind: z.string(),
        position: z.string().describe("The change's cursor, or the line in the file."),
        reason: z.string(),
        record: z.string().describe('Its known fields as JSON, without PIN or PUK.'),
        rejectedAt: instant,
      }),
    ),
  },
} satisfies SchemasFor<typeof feedRoutes>;
