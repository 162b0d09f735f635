import type {
  NotificationType,
  ThresholdMetric,
  ThresholdPercent,
} from '@telecom/contract/features/notifications/rules';
import type { CustomerOrderType } from '@telecom/contract/features/orders/rules';
import { formatCount, formatData } from '@telecom/contract/quantity';

interface OfLine {
  lineId: string;
  number: string;
}

interface Meter {
  used: number;
  total: number;
}

/** What a row of each type keeps, as things stood when it was raised. */
interface Facts {
  threshold: OfLine & Meter & { metric: ThresholdMetric; percent: ThresholdPercent };
  roamingData: OfLine & Meter;
  overdueInvoice: { number: string; amountCents: number; dueAt: string };
  invalidPayment: object;
  poolLow: Meter;
  poolExhausted: Meter;
  fixedActivated: { address: string };
  orderDecided: OfLine & {
    orderType: CustomerOrderType;
    status: 'done' | 'rejected';
    reason: string | null;
    targetName: string | null;
  };
  bulkChangeDecided: { optionName: string; done: number; rejected: number };
  topUpRejected: OfLine & { amountCents: number };
  simLost: OfLine & { isRejected: boolean };
  agentReply: object;
  promotion: { title: string; validUntil: string };
}

export interface Words {
  title: string;
  body: string;
}

/** All that notifications say in one language. */
export interface Wording {
  types: { [Type in NotificationType]: (facts: Facts[Type]) => Words };
  several(count: number): string;
  more(count: number): string;
  mailFooter: string;
}

export function formatAmount(metric: ThresholdMetric, amount: number): string {
  return metric === 'data' ? formatData(amount) : formatCount(amount);
}
