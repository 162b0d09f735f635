import type { Section } from './section.ts';
import { clockSection } from './sections/clock.ts';
import { companySection } from './sections/company.ts';
import { feedSection } from './sections/feed.ts';
import { fixedLinesSection } from './sections/fixed-lines.ts';
import { gatewaySection } from './sections/gateway.ts';
import { invoicesSection } from './sections/invoices.ts';
import { loginsSection } from './sections/logins.ts';
import { mailSection } from './sections/mail.ts';
import { networkSection } from './sections/network.ts';
import { ordersSection } from './sections/orders.ts';
import { portalSection } from './sections/portal.ts';
import { smsSection } from './sections/sms.ts';
import { usageSection } from './sections/usage.ts';

export const sections: Section[] = [
  smsSection,
  loginsSection,
  usageSection,
  clockSection,
  ordersSection,
  gatewaySection,
  mailSection,
  networkSection,
  portalSection,
  invoicesSection,
  companySection,
  fixedLinesSection,
  feedSection,
];
