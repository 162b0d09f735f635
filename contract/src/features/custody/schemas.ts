import type { SchemasFor } from '../../schema.ts';
import type { custodyRoutes } from './routes.ts';

export const custodySchemas = {} satisfies SchemasFor<typeof custodyRoutes>;
