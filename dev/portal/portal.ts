// Stands in for the web portal of each offer family.
import { offerFamilies } from '@telecom/contract/features/accounts/rules';
import { paymentMethodKinds } from '@telecom/contract/features/company/rules';
import { vatNumber } from '@telecom/contract/schema';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { callServer } from '../call-server.ts';
import { PanelError } from '../panel/section.ts';
import type { World } from '../world.ts';
import { renderPortal } from './page.ts';

const portal = z.object({ family: z.enum(offerFamilies) });
const visitor = z.object({ vatNumber: z.string().trim().pipe(vatNumber) });
const login = z.object({ email: z.string(), password: z.string() });
const paymentMethod = z.object({
  kind: z.enum(paymentMethodKinds),
  lastDigits: z.string().regex(/^\d{4}$/, 'must be 4 digits'),
});

export function servePortals(app: FastifyInstance, world: World): void {
  app.get('/portal/:family', (request, reply) => {
    const { family } = portal.parse(request.params);
    return reply.type('text/html').send(renderPortal(family));
  });

  app.post('/portal/:family/managers', async (request) => {
    const { id: _, ...account } = await companyOf(world, request);
    const body = { ...login.parse(request.body), ...account };
    const { companyName } = await callServer(world, 'createManager', { body });
    return { message: `Done. Go back to the app and sign in as a manager of ${companyName}` };
  });

  app.post('/portal/:family/payment-method', async (request) => {
    const { id: companyId } = await companyOf(world, request);
    const method = { companyId, ...paymentMethod.parse(request.body), valid: true };
    await world.billing.publish('paymentMethods', [method]);
    return { message: 'Saved. Go back to the app to see it.' };
  });
}

async function companyOf({ mirror }: World, { params, body }: FastifyRequest) {
  const { family } = portal.parse(params);
  return mirror
    .selectFrom('companies')
    .where((eb) => eb.and({ ...visitor.parse(body), offerFamily: family }))
    .select(['id', 'vatNumber', 'billingAccount'])
    .executeTakeFirstOrThrow(
      () => new PanelError(`No customer of offer family ${family} has this VAT number.`),
    );
}
