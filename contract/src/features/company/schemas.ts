import type { SchemasFor } from '../../schema.ts';
import type { companyRoutes } from './routes.ts';

export const companySchemas = {} satisfies SchemasFor<typeof companyRoutes>;
