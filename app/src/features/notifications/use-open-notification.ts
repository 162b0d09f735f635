import { useQueryClient } from '@tanstack/react-query';

import { call } from '../../api/call';
import { useUser } from '../../api/session';
import type { Alert } from '../../device/alerts';
import { chooseLine } from '../sims/chosen-line';
import { refresh } from './live/refresh';

/** Opens what a notification is about, on its SIM, and marks it as read. */
export function useOpenNotification(goTo: (path: string) => void) {
  const queryClient = useQueryClient();
  const { role } = useUser();
  return ({ path, id, lineId }: Alert['data']) => {
    if (lineId && role === 'employee') chooseLine(lineId);
    goTo(path);
    // If this fails the row stays unread, which is no reason to hold the user back.
    if (id) void call('markRead', { body: { ids: [id] } }).map(() => refresh(queryClient, 'inbox'));
  };
}
