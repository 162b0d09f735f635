import { z } from 'zod';

import { instant, pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { lineParams } from '../lines/schemas.ts';
import { customerOrderTypes } from '../orders/rules.ts';
import type { notificationRoutes } from './routes.ts';
import { notificationTypes, thresholdMetrics, thresholdPercents, type Subject } from './rules.ts';

const type = z.enum(notificationTypes);

const notification = z.object({
  id: z.string(),
  type,
  refId: z
    .string()
    .describe('Its line, invoice, company, request, order, top-up, chat thread or promotion.'),
  lineId: z.string().nullable(),
  orderType: z.enum(customerOrderTypes).optional().describe('Of a decided order.'),
  title: z.string().describe('In the language of `Accept-Language`, like `body`.'),
  body: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notification = z.output<typeof notification>;

/** How many have arrived, and the newest of them. The inbox has the rest. */
export interface Arrivals {
  count: number;
  items: Notification[];
}

export type StreamEvent =
  | { event: 'notifications'; id: string; data: Arrivals }
  | { event: 'changed'; data: { subject: Subject } };

const eventId = z
  .string()
  .max(8000)
  .regex(/^[1-9]\d{0,17}(,[1-9]\d{0,17})*$/, 'must be the id of an event');

const settings = z.object({
  types: z.record(type, z.boolean()).describe('A type that is off does not reach the inbox.'),
  forwards: z.boolean().describe('Whether an alert that no app received goes by SMS or e-mail.'),
});

const threshold = z.object({
  metric: z.enum(thresholdMetrics),
  percent: z.literal(thresholdPercents),
  enabled: z.boolean(),
});
export type Threshold = z.output<typeof threshold>;

export const notificationSchemas = {
  listNotifications: {
    summary: "List the caller's inbox, newest first",
    query: pageQuery,
    output: pageOf(notification),
  },
  countUnread: {
    summary: 'Count the unread notifications',
    output: z.object({ count: z.int() }),
  },
  streamNotifications: {
    summary: 'Follow new notifications and changes, as server-sent events',
    headers: z.object({ 'last-event-id': eventId.optional() }),
    opens: 'stream',
  },
  markReceived: {
    summary: 'Say that an app has shown all up to this event, so that no SMS or e-mail follows',
    body: z.object({ eventId }),
    example: { body: { eventId: '1042' } },
  },
  markRead: {
    summary: 'Mark notifications as read',
    body: z.object({
      ids: z
        .array(z.string().regex(/^\d{1,15}$/, 'must be the id of a notification'))
        .min(1)
        .max(200),
    }),
    example: { body: { ids: ['1'] } },
  },
  markAllRead: { summary: 'Mark the whole inbox as read' },
  getNotificationSettings: { summary: 'Give what the caller is alerted to', output: settings },
  changeNotificationSettings: {
    summary: 'Turn types of alert, or SMS and e-mail, on or off',
    body: z.strictObject({
      types: z.partialRecord(type, z.boolean()).default({}),
      forwards: z.boolean().optional(),
    }),
    example: { body: { types: { promotion: false } } },
  },
  listThresholds: {
    summary: "List the caller's usage alerts for a SIM",
    params: lineParams,
    output: pageOf(threshold),
  },
  setThreshold: {
    summary: 'Turn one usage alert on or off',
    params: lineParams,
    body: threshold,
    example: { body: { metric: 'data', percent: 80, enabled: true } },
  },
} satisfies SchemasFor<typeof notificationRoutes>;
