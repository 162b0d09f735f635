import { z } from 'zod';

import type { SchemasFor } from '../../schema.ts';
import type { systemRoutes } from './routes.ts';

const ok = z.object({ status: z.literal('ok') });

export const systemSchemas = {
  getLiveness: { summary: 'Check that the process answers', output: ok },
  getHealth: { summary: 'Check that the process is ready: its database answers too', output: ok },
  getMetrics: {
    summary: 'Read the metrics, for Prometheus',
    produces: 'text/plain; version=0.0.4; charset=utf-8',
  },
  getOpenApi: {
    summary: 'Describe this API in OpenAPI 3.1',
    output: z.looseObject({ openapi: z.string() }),
  },
} satisfies SchemasFor<typeof systemRoutes>;
