import type { SchemasFor } from '../../schema.ts';
import type { usageRoutes } from './routes.ts';

export const usageSchemas = {} satisfies SchemasFor<typeof usageRoutes>;
