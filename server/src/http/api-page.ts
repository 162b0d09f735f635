import swagger, { type StaticDocumentSpec } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { openApiDocument } from '@telecom/contract/openapi';
import { API_BASE } from '@telecom/contract/route';
import type { FastifyInstance } from 'fastify';

export async function serveApiPage(app: FastifyInstance): Promise<void> {
  // The plugin's types stop at OpenAPI 3.0, though its page shows 3.1.
  const document = openApiDocument as StaticDocumentSpec['document'];
  await app.register(swagger, { mode: 'static', specification: { document } });
  await app.register(swaggerUi, {
    routePrefix: `${API_BASE}/docs`,
    theme: { title: `${document.info.title} API` },
    uiConfig: { layout: 'BaseLayout' },
  });
}
