import type { ScreenDefinition } from '../../navigation/screen';

export const bulkChangeScreens: ScreenDefinition[] = [];
