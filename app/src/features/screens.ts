import type { ScreenDefinition } from '../navigation/screen';
import { abroadScreens } from './abroad/screens';
import { accountScreens } from './accounts/screens';
import { chatScreens } from './chat/screens';
import { companyScreens } from './company/screens';
import { coverageScreens } from './coverage/screens';
import { deviceScreens } from './devices/screens';
import { fixedLineScreens } from './fixed-lines/screens';
import { helpScreens } from './help/screens';
import { homeScreens } from './home/screens';
import { invoiceScreens } from './invoices/screens';
import { lineScreens } from './lines/screens';
import { notificationScreens } from './notifications/screens';
import { offerScreens } from './offers/screens';
import { simScreens } from './sims/screens';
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
  ...accountScreens,
];
