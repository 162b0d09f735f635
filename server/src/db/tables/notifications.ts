import type {
  NotificationType,
  ThresholdMetric,
  ThresholdPercent,
} from '@telecom/contract/features/notifications/rules';
import type { Language } from '@telecom/contract/language';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<number>;
    userId: string;
    type: NotificationType;
    occasion: string | null;
    refId: string;
    facts: object;
    writtenBy: Generated<string>;
    createdAt: Date;
    readAt: Date | null;
    forwardAt: Date | null;
  };
  notificationSettings: {
    userId: string;
    mutedTypes: Generated<NotificationType[]>;
    forwards: Generated<boolean>;
    language: Generated<Language>;
  };
  mutedThresholds: {
    userId: string;
    lineId: string;
    metric: ThresholdMetric;
    percent: ThresholdPercent;
  };
  alertedDueDate: { day: string | null };
  loginsToAlert: { userId: string };
}
