import type { SchemasFor } from '../../schema.ts';
import type { topUpRoutes } from './routes.ts';

export const topUpSchemas = {} satisfies SchemasFor<typeof topUpRoutes>;
