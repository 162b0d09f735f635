import type { ScreenDefinition } from '../navigation/screen';
import { accountScreens } from './accounts/screens';
import { homeScreens } from './home/screens';
import { lineScreens } from './lines/screens';

/** Tabs appear in this order, and each audience starts on its first screen. */
export const screens: ScreenDefinition[] = [...homeScreens, ...lineScreens, ...accountScreens];
