import type { Section } from './section.ts';
import { clockSection } from './sections/clock.ts';
import { feedSection } from './sections/feed.ts';
import { loginsSection } from './sections/logins.ts';
import { smsSection } from './sections/sms.ts';
import { usageSection } from './sections/usage.ts';

export const sections: Section[] = [
  smsSection,
  loginsSection,
  usageSection,
  clockSection,
  feedSection,
];
