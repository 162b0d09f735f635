import type { SchemasFor } from '../../schema.ts';
import type { coverageRoutes } from './routes.ts';

export const coverageSchemas = {} satisfies SchemasFor<typeof coverageRoutes>;
