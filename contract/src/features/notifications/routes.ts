import { customers, type Routes } from '../../route.ts';

const marksInbox = { method: 'POST', access: customers, allowsUnconfirmed: true } as const;

export const notificationRoutes = {
  listNotifications: { method: 'GET', path: '/notifications', access: customers },
  countUnread: { method: 'GET', path: '/notifications/unread', access: customers },
  streamNotifications: { method: 'GET', path: '/notifications/stream', access: customers },
  markReceived: { ...marksInbox, path: '/notifications/received' },
  markRead: { ...marksInbox, path: '/notifications/read' },
  markAllRead: { ...marksInbox, path: '/notifications/read-all' },
  getNotificationSettings: { method: 'GET', path: '/notifications/settings', access: customers },
  changeNotificationSettings: {
    method: 'PATCH',
    path: '/notifications/settings',
    access: customers,
  },
  listThresholds: { method: 'GET', path: '/lines/{lineId}/thresholds', access: ['employee'] },
  setThreshold: { method: 'PATCH', path: '/lines/{lineId}/thresholds', access: ['employee'] },
} as const satisfies Routes;
