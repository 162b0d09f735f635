import { useQueryClient } from '@tanstack/react-query';
import { subjects } from '@telecom/contract/features/notifications/rules';
import type { Arrivals, StreamEvent } from '@telecom/contract/features/notifications/schemas';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { call } from '../../../api/call';
import { useIsOnline } from '../../../device/network';
import { useLanguage } from '../../../i18n/language';
import { paced, refresh } from './refresh';
import { followStream } from './stream';

/**
 * Keeps the screens fresh and hands over each arrival once. An app out of sight counts as closed,
 * so that its alerts go by SMS or e-mail and not to a tab that nobody looks at.
 */
export function useStream(onArrivals: (arrivals: Arrivals) => void): void {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isInSight = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const lastEventId = useRef<string>(undefined);
  const handOver = useEffectEvent(onArrivals);

  useEffect(() => {
    if (!isOnline || !isInSight) return undefined;
    const readAgain = paced((subject) => refresh(queryClient, subject));

    function onOpen() {
      for (const subject of [...subjects, 'inbox'] as const) readAgain(subject);
    }

    function onEvent(event: StreamEvent) {
      if (event.event === 'changed') readAgain(event.data.subject);
      if (event.event !== 'notifications') return;

      lastEventId.current = event.id;
      if (event.data.count === 0) return;
      handOver(event.data);
      void call('markReceived', { body: { eventId: event.id } });
      readAgain('inbox');
      // An invoice turns overdue by the clock, with no change for the server to report.
      if (event.data.items.some(({ type }) => type === 'overdueInvoice')) readAgain('invoices');
    }

    return followStream({ language, lastEventId: () => lastEventId.current, onOpen, onEvent });
  }, [isOnline, isInSight, language, queryClient]);
}

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
