import { z } from 'zod';

import type { SchemasFor } from '../../schema.ts';
import type { systemRoutes } from './routes.ts';

export const systemSchemas = {
  getHealth: {
    summary: 'Check that the server and its database answer',
    output: z.object({ status: z.literal('ok') }),
  },
  getOpenApi: {
    summary: 'Describe this API in OpenAPI 3.1',
    output: z.looseObject({ openapi: z.string() }),
  },
} satisfies SchemasFor<typeof systemRoutes>;
