import type { SchemasFor } from '../../schema.ts';
import type { helpRoutes } from './routes.ts';

export const helpSchemas = {} satisfies SchemasFor<typeof helpRoutes>;
