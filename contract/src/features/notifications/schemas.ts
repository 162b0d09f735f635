import type { SchemasFor } from '../../schema.ts';
import type { notificationRoutes } from './routes.ts';

export const notificationSchemas = {} satisfies SchemasFor<typeof notificationRoutes>;
