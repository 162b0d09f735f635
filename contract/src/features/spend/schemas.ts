import type { SchemasFor } from '../../schema.ts';
import type { spendRoutes } from './routes.ts';

export const spendSchemas = {} satisfies SchemasFor<typeof spendRoutes>;
