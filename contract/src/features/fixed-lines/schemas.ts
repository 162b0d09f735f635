import type { SchemasFor } from '../../schema.ts';
import type { fixedLineRoutes } from './routes.ts';

export const fixedLineSchemas = {} satisfies SchemasFor<typeof fixedLineRoutes>;
