import type { SchemasFor } from '../../schema.ts';
import type { abroadRoutes } from './routes.ts';

export const abroadSchemas = {} satisfies SchemasFor<typeof abroadRoutes>;
