import type { SchemasFor } from '../../schema.ts';
import type { savingRoutes } from './routes.ts';

export const savingSchemas = {} satisfies SchemasFor<typeof savingRoutes>;
