import type { SchemasFor } from '../../schema.ts';
import type { holderRoutes } from './routes.ts';

export const holderSchemas = {} satisfies SchemasFor<typeof holderRoutes>;
