import type { SchemasFor } from '../../schema.ts';
import type { invoiceRoutes } from './routes.ts';

export const invoiceSchemas = {} satisfies SchemasFor<typeof invoiceRoutes>;
