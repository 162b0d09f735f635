import { bodyOf } from '../../support/client.ts';
import { topUp } from '../../support/payments.ts';

export const publicEndpoints = ['receivePaymentCallback'];

export async function createOwnedIds(_world, { employee }) {
  return { topUpId: bodyOf(await topUp(employee)).id };
}
