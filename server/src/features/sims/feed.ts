import { billingId } from '@telecom/contract/schema';
import { z } from 'zod';

import { liftBlocksOfNewSims } from '../custody/lift-blocks.ts';
import { date, digits } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';
import { requireSimKey } from './keys.ts';
import { sealSimCode } from './secrets.ts';

const sims = defineKind({
  table: 'sims',
  key: ['lineId'],
  record: z.object({
    lineId: billingId,
    iccid: digits(19, 20),
    pin: digits(4, 8),
    puk: digits(8),
    activatedAt: date,
  }),
  secrets: ['pin', 'puk'],
  checks: [known('lineId', 'lines')],
  toRow: ({ pin, puk, ...sim }, { settings }) => ({
    ...sim,
    pinEnc: sealSimCode(settings.simKey, sim.iccid, pin),
    pukEnc: sealSimCode(settings.simKey, sim.iccid, puk),
  }),
  async store({ tx, clock, settings, replaceByKey }) {
    await requireSimKey(tx, settings.simKey);
    await liftBlocksOfNewSims(tx, clock.now());
    return replaceByKey();
  },
});

export const simKinds = { sims };
