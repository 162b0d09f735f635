import type { SchemasFor } from '../../schema.ts';
import type { bulkChangeRoutes } from './routes.ts';

export const bulkChangeSchemas = {} satisfies SchemasFor<typeof bulkChangeRoutes>;
