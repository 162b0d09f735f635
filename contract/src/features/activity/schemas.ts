import type { SchemasFor } from '../../schema.ts';
import type { activityRoutes } from './routes.ts';

export const activitySchemas = {} satisfies SchemasFor<typeof activityRoutes>;
