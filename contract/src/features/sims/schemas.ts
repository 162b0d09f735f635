import type { SchemasFor } from '../../schema.ts';
import type { simRoutes } from './routes.ts';

export const simSchemas = {} satisfies SchemasFor<typeof simRoutes>;
