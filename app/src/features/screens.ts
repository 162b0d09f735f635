import type { ScreenDefinition } from '../navigation/screen';
import { abroadScreens } from './abroad/screens';
import { accountScreens } from './accounts/screens';
import { activityScreens } from './activity/screens';
import { bulkChangeScreens } from './bulk-changes/screens';
import { chatScreens } from './chat/screens';
import { companyScreens } from './company/screens';
import { coverageScreens } from './coverage/screens';
import { custodyScreens } from './custody/screens';
import { deviceScreens } from './devices/screens';
import { fixedLineScreens } from './fixed-lines/screens';
import { helpScreens } from './help/screens';
import { holderScreens } from './holders/screens';
import { homeScreens } from './home/screens';
import { invoiceScreens } from './invoices/screens';
import { lineScreens } from './lines/screens';
import { notificationScreens } from './notifications/screens';
import { offerScreens } from './offers/screens';
import { savingScreens } from './savings/screens';
import { simScreens } from './sims/screens';
import { spendScreens } from './spend/screens';
import { topUpScreens } from './top-ups/screens';
import { usageScreens } from './usage/screens';

/** Tabs appear in this order, and each audience starts on its first screen. */
export const screens: ScreenDefinition[] = [
  ...homeScreens,
  ...companyScreens,
  ...lineScreens,
  ...usageScreens,
  ...offerScreens,
  ...topUpScreens,
  ...simScreens,
  ...invoiceScreens,
  ...fixedLineScreens,
  ...deviceScreens,
  ...coverageScreens,
  ...abroadScreens,
  ...helpScreens,
  ...notificationScreens,
  ...chatScreens,
  ...holderScreens,
  ...bulkChangeScreens,
  ...custodyScreens,
  ...activityScreens,
  ...spendScreens,
  ...savingScreens,
  ...accountScreens,
];
