import type { ScreenDefinition } from '../../navigation/screen';

export const companyScreens: ScreenDefinition[] = [];
