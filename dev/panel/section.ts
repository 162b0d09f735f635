import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';

import type { World } from '../world.ts';

/** One card of the panel, with the routes behind it. They take JSON as well as the card's forms. */
export interface Section {
  title: string;
  /** Elements with `data-live` and an id are redrawn every two seconds, so keep fields out of them. */
  render(world: World): VNode | Promise<VNode>;
  routes?(app: FastifyInstance, world: World): void;
}

/** A mistake in what was typed or posted, answered with its message. */
export class PanelError extends Error {
  readonly statusCode = 400;
}
