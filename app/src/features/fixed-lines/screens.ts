import type { ScreenDefinition } from '../../navigation/screen';

export const fixedLineScreens: ScreenDefinition[] = [];
