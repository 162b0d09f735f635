import type { notificationRoutes } from '@telecom/contract/features/notifications/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { countUnread, listNotifications, markAllRead, markRead, markReceived } from './inbox.ts';
import { changeNotificationSettings, getNotificationSettings } from './settings.ts';
import { streamNotifications } from './stream.ts';
import { listThresholds, setThreshold } from './thresholds.ts';

export const notificationHandlers: HandlersFor<typeof notificationRoutes> = {
  listNotifications,
  countUnread,
  streamNotifications,
  markReceived,
  markRead,
  markAllRead,
  getNotificationSettings,
  changeNotificationSettings,
  listThresholds,
  setThreshold,
};
