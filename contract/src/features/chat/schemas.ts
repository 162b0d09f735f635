import type { SchemasFor } from '../../schema.ts';
import type { chatRoutes } from './routes.ts';

export const chatSchemas = {} satisfies SchemasFor<typeof chatRoutes>;
