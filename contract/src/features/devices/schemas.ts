import type { SchemasFor } from '../../schema.ts';
import type { deviceRoutes } from './routes.ts';

export const deviceSchemas = {} satisfies SchemasFor<typeof deviceRoutes>;
