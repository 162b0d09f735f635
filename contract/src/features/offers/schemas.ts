import type { SchemasFor } from '../../schema.ts';
import type { offerRoutes } from './routes.ts';

export const offerSchemas = {} satisfies SchemasFor<typeof offerRoutes>;
