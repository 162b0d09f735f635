import type { ScreenDefinition } from '../../navigation/screen';

export const helpScreens: ScreenDefinition[] = [];
