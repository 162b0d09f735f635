import type { SchemasFor } from '../../schema.ts';
import type { orderRoutes } from './routes.ts';

export const orderSchemas = {} satisfies SchemasFor<typeof orderRoutes>;
