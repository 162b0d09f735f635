import { EventEmitter } from 'node:events';

import { toE164 } from '@telecom/contract/phone';
import type { Sms } from '@telecom/server/operator/sms-sender';

/** Stands in for the SMS gateway: messages wait here to be read. */
export function createSmsOutbox() {
  const messages: Sms[] = [];
  const events = new EventEmitter<{ sent: [Sms] }>();
  const sentTo = (number: string) => messages.filter(({ to }) => to === toE164(number));

  return {
    messages,
    events,
    sentTo,

    async send(sms: Sms): Promise<void> {
      messages.push(sms);
      events.emit('sent', sms);
    },

    lastCodeFor(number: string): string | undefined {
      return sentTo(number)
        .flatMap(({ text }) => /^\d{6}\b/.exec(text) ?? [])
        .at(-1);
    },
  };
}
