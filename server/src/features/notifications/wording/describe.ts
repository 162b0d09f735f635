import type { Notification } from '@telecom/contract/features/notifications/schemas';
import type { Language } from '@telecom/contract/language';

import { en } from './en.ts';
import type { Words } from './facts.ts';
import { it } from './it.ts';

export const wordings = { it, en };

/** From a query, or from JSON that a query built. */
export interface InboxRow extends Pick<Notification, 'type' | 'refId'> {
  id: number;
  facts: { lineId?: string } & Pick<Notification, 'orderType'>;
  createdAt: Date | string;
  readAt?: Date | null;
}

export function describe(language: Language, row: InboxRow): Notification {
  const { id, type, refId, facts, createdAt, readAt } = row;
  const toWords = wordings[language].types[type] as (facts: object) => Words;
  return {
    id: String(id),
    type,
    refId,
    lineId: facts.lineId ?? null,
    orderType: facts.orderType,
    ...toWords(facts),
    createdAt: new Date(createdAt).toISOString(),
    readAt: readAt?.toISOString() ?? null,
  };
}
